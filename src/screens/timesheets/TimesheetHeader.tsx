import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { HeaderStepper } from '../../components/screen/HeaderStepper';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { HeaderBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { formatProjectMonth } from '../../lib/calendar';
import { SPACING } from '../../theme/metrics';
import type { ProjectMonth } from './useMonthEditor';

type Props = {
  project: Schema<'Project'>;
  month: ProjectMonth;
  status?: StatusAppearance;
  onSelectMonth(monthKey: string): void;
};

export function TimesheetHeader({ project, month, status, onSelectMonth }: Props) {
  const navigation = useNavigation();
  const user = useCurrentUser();

  function createMonthSelector(monthNumber: number) {
    const targetMonth = project.months.find(({ number }) => number === monthNumber);
    return targetMonth && (() => onSelectMonth(targetMonth.key));
  }

  return (
    <ScreenHeader
      title="Timesheet"
      subtitle={`${project.acronym} · ${user.displayName}`}
      trailing={
        status && (
          <View style={styles.badge}>
            <HeaderBadge status={status} />
          </View>
        )
      }
    >
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <HeaderStepper
            label={formatProjectMonth(month)}
            unit="month"
            onPrevious={createMonthSelector(month.number - 1)}
            onNext={createMonthSelector(month.number + 1)}
          />
        </View>
        {project.canApprove && (
          <IconButton
            icon="people"
            label="Team timesheets"
            variant="header"
            onPress={() => navigation.navigate('TimesheetApprovals', { projectId: project.id })}
          />
        )}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // A long status wraps before the title does.
  badge: { maxWidth: '38%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stepper: { flex: 1 },
});
