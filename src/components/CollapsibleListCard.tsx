import { useState, type ReactElement } from 'react';
import { AppButton } from './AppButton';
import { ListCard } from './Card';

type Props = {
  collapsedRowCount: number;
  /** Each with its key. */
  rows: ReactElement[];
};

/** A list inside a scrolling screen that mounts only its first rows until the user asks for more. */
export function CollapsibleListCard({ collapsedRowCount, rows }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenRowCount = rows.length - collapsedRowCount;
  return (
    <ListCard>
      {isExpanded ? rows : rows.slice(0, collapsedRowCount)}
      {hiddenRowCount > 0 && (
        <AppButton
          label={isExpanded ? 'Show fewer' : `Show ${hiddenRowCount} more`}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
