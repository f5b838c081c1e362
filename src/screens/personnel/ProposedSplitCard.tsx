import { formatEuros } from '@consorta/domain/numberFormat';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSaveCostEntries } from '../../hooks/personnelYears';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { FigureRow } from '../reports/FigureRow';
import { formatCostDates } from './personnelLabels';
import { partitionRanges } from './RangeFormScreen';

type Props = {
  record: Schema<'PersonnelYear'>;
  split: Schema<'PersonnelYear'>['proposedSplits'][number];
};

export function ProposedSplitCard({ record, split }: Props) {
  const save = useSaveCostEntries(record);
  const acceptance = useAsyncAction(async () => {
    const { otherRanges } = partitionRanges(record.costEntries, split.entry.startDate);
    await save.mutateAsync([...otherRanges, ...split.proposedEntries]);
    showSuccess('The costs were split');
  });

  return (
    <Card>
      <Notice
        tone="warning"
        title="These costs need splitting"
        message={`Only part of ${formatCostDates(split.entry)} is in period ${split.periodIndex} of ${split.projectAcronym}.`}
      />
      <ListCard>
        {split.proposedEntries.map((entry) => (
          <FigureRow
            key={entry.startDate}
            title={formatCostDates(entry)}
            value={formatEuros(entry.costEur)}
          />
        ))}
      </ListCard>
      <AppText variant="secondary" tone="secondary">
        This split follows the working time. If your payroll differs, correct the amounts
        afterwards.
      </AppText>
      {acceptance.errorMessage ? <Notice tone="danger" title={acceptance.errorMessage} /> : null}
      <AppButton
        label="Split as proposed"
        needsConnection
        isLoading={acceptance.isRunning}
        onPress={acceptance.run}
      />
    </Card>
  );
}
