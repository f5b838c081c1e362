import { Fraction } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { MAX_APPROVAL_BATCH_SIZE } from '@consorta/domain/timesheetRules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { WaitingTimesheet } from './waitingTimesheets';

const NEEDS_OTHER_APPROVER: StatusAppearance = {
  label: 'Needs another approver',
  icon: 'people',
  tone: 'info',
};

type RowProps = {
  timesheet: WaitingTimesheet;
  isSelected: boolean;
  onToggle(): void;
  onOpen(): void;
};

function WaitingRow({ timesheet, isSelected, onToggle, onOpen }: RowProps) {
  const { displayName, monthLabel, totalHours, canApprove } = timesheet;
  return (
    <View style={styles.row}>
      {canApprove ? (
        <Touchable
          label={`Select ${displayName}, ${monthLabel}`}
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onToggle()}
          style={styles.checkbox}
        >
          <AppIcon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={24}
            tone={isSelected ? 'accent' : 'muted'}
          />
        </Touchable>
      ) : (
        <View style={styles.checkbox}>
          <AppIcon name="person" tone="muted" />
        </View>
      )}
      <View style={styles.summary}>
        <ListRow
          title={displayName}
          subtitle={monthLabel}
          value={`${formatQuantity(totalHours)} h`}
          detail={!canApprove && <StatusBadge status={NEEDS_OTHER_APPROVER} isInline />}
          statusLabel={canApprove ? undefined : NEEDS_OTHER_APPROVER.label}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

type Props = {
  timesheets: readonly WaitingTimesheet[];
  selection: readonly WaitingTimesheet[];
  footer: ReactNode;
  onSelect(selection: readonly WaitingTimesheet[]): void;
  onOpen(timesheet: WaitingTimesheet): void;
};

export function WaitingList({ timesheets, selection, footer, onSelect, onOpen }: Props) {
  const selectable = timesheets.filter((item) => item.canApprove).slice(0, MAX_APPROVAL_BATCH_SIZE);
  const totalHours = Fraction.sum(timesheets.map((item) => item.totalHours));
  const selectionAction =
    selection.length < selectable.length
      ? { label: 'Select all', onPress: () => onSelect(selectable) }
      : { label: 'Clear', onPress: () => onSelect([]) };

  function toggleSelection(timesheet: WaitingTimesheet) {
    const others = selection.filter((item) => item !== timesheet);
    onSelect(others.length < selection.length ? others : [...selection, timesheet]);
  }

  return (
    <ScreenList
      items={timesheets}
      getKey={(timesheet) => timesheet.selectionKey}
      header={
        timesheets.length > 0 && (
          <View style={styles.heading}>
            <Section
              title={`${formatQuantity(totalHours)} h waiting`}
              action={selectable.length > 0 ? selectionAction : undefined}
            />
          </View>
        )
      }
      footer={footer}
      renderItem={(timesheet) => (
        <WaitingRow
          timesheet={timesheet}
          isSelected={selection.includes(timesheet)}
          onToggle={() => toggleSelection(timesheet)}
          onOpen={() => onOpen(timesheet)}
        />
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing to approve"
          message="Months appear here when your colleagues submit them. All months shows who has not yet."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -SPACING.sm },
  row: { flexDirection: 'row' },
  // It covers the row's own left padding, so that the two touch targets meet.
  checkbox: {
    zIndex: 1,
    width: MIN_TOUCH_SIZE + SPACING.sm,
    marginRight: -SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1 },
});
