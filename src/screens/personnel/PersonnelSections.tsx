import { getYearRange, subtractRanges } from '@consorta/domain/dateRange';
import { formatEuros } from '@consorta/domain/numberFormat';
import { HOURS_PER_DAY } from '@consorta/domain/personnelCost';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { formatDateRange } from '../../lib/calendar';
import type { RangeKind } from './EditPersonnelRangeScreen';
import {
  formatCostDates,
  formatEmploymentDates,
  formatUnits,
  formatWorkingTime,
} from './personnelLabels';

type Props = {
  record: Schema<'PersonnelYear'>;
};

type SectionProps = Props & {
  kind: RangeKind;
  title: string;
  /** Undefined when nothing can be added. */
  addLabel: string | undefined;
  rows: { startDate: string; title: string; subtitle?: string; value?: string }[];
  emptyRow: { title: string; subtitle: string };
};

function RangeSection({ record, kind, title, addLabel, rows, emptyRow }: SectionProps) {
  const navigation = useNavigation();
  const { isAdministrator } = useCurrentUser();
  const openForm = (startDate?: string) =>
    navigation.navigate('EditPersonnelRange', {
      userId: record.userId,
      year: String(record.year),
      kind,
      startDate,
    });

  return (
    <Section
      title={title}
      action={isAdministrator && addLabel ? { label: addLabel, onPress: openForm } : undefined}
    >
      <ListCard>
        {rows.map(({ startDate, ...row }) => (
          <ListRow
            key={startDate}
            {...row}
            onPress={isAdministrator ? () => openForm(startDate) : undefined}
          />
        ))}
        {rows.length === 0 && <ListRow {...emptyRow} titleTone="secondary" />}
      </ListCard>
    </Section>
  );
}

export function PersonnelSections({ record }: Props) {
  const { year, costEntries, employments, parentalLeaves } = record;
  const hasUncoveredDates = subtractRanges(getYearRange(year), costEntries).length > 0;
  return (
    <>
      <RangeSection
        record={record}
        kind="costEntry"
        title="Costs"
        addLabel={hasUncoveredDates ? 'Add costs' : undefined}
        rows={costEntries.map((entry) => ({
          startDate: entry.startDate,
          title: formatCostDates(entry),
          value: formatEuros(entry.costEur),
        }))}
        emptyRow={{
          title: `No costs in ${year}`,
          subtitle: 'Enter them by month, for the year so far, or for the whole year.',
        }}
      />
      <RangeSection
        record={record}
        kind="employment"
        title="Contracts"
        addLabel="Add contract"
        rows={employments.map((employment) => ({
          startDate: employment.startDate,
          title: formatWorkingTime(employment.workingTimeFactor),
          subtitle: `${formatEmploymentDates(employment)} · ${formatUnits(employment.hoursPerDay, 'hour')} per full day`,
        }))}
        emptyRow={{
          title: `Full time, ${HOURS_PER_DAY} hours a day`,
          subtitle: 'Add a contract for part time, other hours, or a start or end within a year.',
        }}
      />
      <RangeSection
        record={record}
        kind="parentalLeave"
        title="Parental leave"
        addLabel="Add leave"
        rows={parentalLeaves.map((leave) => ({
          startDate: leave.startDate,
          title: formatDateRange(leave),
        }))}
        emptyRow={{ title: 'None', subtitle: 'Parental leave lowers the day cap.' }}
      />
    </>
  );
}
