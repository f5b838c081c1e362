import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { HeaderStepper } from '../../components/screen/HeaderStepper';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { HeaderBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { formatMonthRange, formatProjectMonth, getYear } from '../../lib/calendar';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowEditor } from './useIsNarrowEditor';
import type { ProjectMonth } from './useMonthEditor';

type Props = {
  project: Schema<'Project'>;
  month: ProjectMonth;
  status?: StatusAppearance;
  onSelectMonth(monthKey: string): void;
  onOpenPicker(): void;
};

/** A range across New Year needs two lines, and breaks between its dates. */
function formatStepperLabel(month: ProjectMonth, isNarrow: boolean): string {
  const label = isNarrow ? formatMonthRange(month) : formatProjectMonth(month);
  return getYear(month.startDate) === getYear(month.endDate) ? label : label.replace('– ', '–\n');
}

export function TimesheetHeader({ project, month, status, onSelectMonth, onOpenPicker }: Props) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isNarrow = useIsNarrowEditor();

  function createMonthSelector(monthNumber: number) {
    const targetMonth = project.months.find(({ number }) => number === monthNumber);
    return targetMonth && (() => onSelectMonth(targetMonth.key));
  }

  const badge = status && <HeaderBadge status={status} />;
  const approvalsButton = project.canApprove && (
    <IconButton
      icon="people"
      label="Team timesheets"
      variant="header"
      onPress={() => navigation.navigate('TimesheetApprovals', { projectId: project.id })}
    />
  );

  return (
    <ScreenHeader
      title="Timesheet"
      subtitle={`${project.acronym} · ${user.displayName}`}
      trailing={isNarrow ? approvalsButton : badge}
    >
      <View style={isNarrow ? styles.stackedControls : styles.controls}>
        <View style={isNarrow ? styles.stackedStepper : styles.stepper}>
          <HeaderStepper
            label={formatStepperLabel(month, isNarrow)}
            unit="month"
            onPrevious={createMonthSelector(month.number - 1)}
            onNext={createMonthSelector(month.number + 1)}
            onPressLabel={onOpenPicker}
          />
        </View>
        {isNarrow ? badge : approvalsButton}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stepper: { flex: 1 },
  stackedControls: { alignItems: 'center', gap: SPACING.sm },
  stackedStepper: { alignSelf: 'stretch' },
});
