import { formatMonthNumbers } from '@consorta/domain/planRules';
import type { ReactNode } from 'react';
import { ColorDot } from '../../components/ColorDot';
import { ListRow } from '../../components/ListRow';
import type { Schema } from '../../lib/apiContract';

/** A no-break space and a word joiner keep "months 1–36" on one line. */
function preventLineBreaks(text: string): string {
  return text.replace(' ', '\u00a0').replace('–', '–\u2060');
}

type Props = {
  workPackage: Schema<'WorkPackage'>;
  detail?: ReactNode;
  onPress?(): void;
};

export function WorkPackageRow({ workPackage, detail, onPress }: Props) {
  return (
    <ListRow
      title={`WP${workPackage.number} ${workPackage.title}`}
      subtitle={`Led by ${workPackage.leadShortName} · ${preventLineBreaks(formatMonthNumbers(workPackage))}`}
      leading={<ColorDot colorIndex={workPackage.number - 1} />}
      detail={detail}
      onPress={onPress}
    />
  );
}
