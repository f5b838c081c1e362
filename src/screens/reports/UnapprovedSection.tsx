import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';

type Props = {
  statement: Schema<'FinancialStatement'>;
};

function describeHours({
  hours,
  hoursWithoutRate,
}: Props['statement']['unapproved']['timesheets']) {
  const text = `${formatQuantity(hours)} h`;
  const unratedHours = Fraction.from(hoursWithoutRate);
  if (unratedHours.isZero()) {
    return text;
  }
  return unratedHours.isEqualTo(hours)
    ? `${text} without a rate`
    : `${text}, of which ${formatQuantity(unratedHours)} h without a rate`;
}

export function UnapprovedSection({ statement: { projectId, isLocked, unapproved } }: Props) {
  const navigation = useNavigation();
  const { timesheets, expenseReports } = unapproved;
  if (timesheets.count + expenseReports.count === 0) {
    return null;
  }

  return (
    <Section title={isLocked ? 'Not approved' : 'Not yet approved'} summary="Not in the total">
      <ListCard>
        {timesheets.count > 0 && (
          <ListRow
            title={formatCount(timesheets.count, 'timesheet')}
            subtitle={describeHours(timesheets)}
            value={formatEuros(timesheets.valueEur)}
            leading={<IconTile icon="time" tone="warning" />}
            onPress={() => navigation.navigate('TimesheetApprovals', { projectId })}
          />
        )}
        {expenseReports.count > 0 && (
          <ListRow
            title={formatCount(expenseReports.count, 'expense report')}
            value={formatEuros(expenseReports.valueEur)}
            leading={<IconTile icon="airplane" tone="warning" />}
            onPress={() => navigation.navigate('Trips', { projectId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
