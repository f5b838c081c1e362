import { formatCount } from '@consorta/domain/numberFormat';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Schema } from '../../lib/apiContract';
import { TAB_APPEARANCES } from './previewTabs';

type Props = {
  result: Schema<'ImportResult'>;
  unit: string;
  skippedRowCount?: number;
};

export function ImportSummary({ result, unit, skippedRowCount = 0 }: Props) {
  const lines = [
    { ...TAB_APPEARANCES.added, count: result.addedCount, unit },
    { ...TAB_APPEARANCES.replaced, count: result.replacedCount, unit },
    { ...TAB_APPEARANCES.unchanged, count: result.unchangedCount, unit },
    { ...TAB_APPEARANCES.skipped, count: skippedRowCount, unit: 'row' },
  ].filter(({ count }) => count > 0);
  return (
    <ListCard>
      {lines.map((line) => (
        <ListRow
          key={line.label}
          title={line.label}
          value={formatCount(line.count, line.unit)}
          leading={<IconTile icon={line.icon} tone={line.tone} />}
        />
      ))}
    </ListCard>
  );
}
