import { useNavigation } from '@react-navigation/native';
import type { StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';

type CheckTarget = NonNullable<Schema<'ComplianceCheck'>['findings'][number]['target']>;

/** Returns a function that opens the screen on which a finding is fixed. */
export function useOpenCheckTarget({ projectId, periodId, orgId }: StatementParams) {
  const navigation = useNavigation();
  return (target: CheckTarget): void => {
    switch (target.type) {
      case 'personCosts':
        return navigation.navigate('PersonnelDetails', {
          userId: target.userId,
          year: String(target.year),
        });
      case 'timesheet': {
        const { userId, month } = target;
        return navigation.navigate('TimesheetReview', { projectId, userId, month });
      }
      case 'timesheets':
        return navigation.navigate('TimesheetApprovals', { projectId });
      case 'trip':
        return navigation.navigate('Trip', { projectId, tripId: target.tripId });
      case 'expenseReport':
        return navigation.navigate('ExpenseReview', { reportId: target.reportId });
      case 'costItem': {
        const { costItemId } = target;
        return navigation.navigate('EditCostItem', { projectId, periodId, costItemId });
      }
      case 'budget':
        return navigation.navigate('Budget', { projectId, orgId });
    }
  };
}
