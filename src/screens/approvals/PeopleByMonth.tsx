import { Fraction } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { STATUSES } from '../../components/statuses';
import { useCurrentUser } from '../../hooks/session';
import { useTimesheetQueueBadges } from '../../hooks/timesheets';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, formatProjectMonth } from '../../lib/calendar';
import { findPeriodOfMonth } from '../../lib/projectProgress';
import { SPACING } from '../../theme/metrics';
import { StatusLegend } from '../timesheets/StatusLegend';
import { MonthCell } from './MonthCell';

type Overview = Schema<'TimesheetOverview'>;

type Props = {
  project: Schema<'Project'>;
  overview: Overview;
  /** The columns. */
  months: readonly Schema<'ProjectMonth'>[];
  onOpen(summary: Schema<'TimesheetSummary'>): void;
};

function MonthHeadings({ project, months }: Pick<Props, 'project' | 'months'>) {
  return (
    <View aria-hidden style={styles.headings}>
      {months.map((month) => (
        <View key={month.key} style={styles.heading}>
          {findPeriodOfMonth(project, month.number)?.status === 'submitted' && (
            <AppIcon name={STATUSES.locked.icon} size={11} tone="muted" />
          )}
          <AppText variant="caption" tone="secondary">
            {formatCalendarDate(month.startDate, 'MMM')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

type RowProps = Props & { person: Overview['people'][number] };

function PersonRow({ project, person, overview, months, onOpen }: RowProps) {
  const isOwn = useCurrentUser().id === person.userId;
  const getQueueBadge = useTimesheetQueueBadges();
  const items = overview.items.filter((item) => item.userId === person.userId);
  const cells = months.map((month) => ({
    month,
    summary: items.find((item) => item.monthKey === month.key),
  }));
  const totalHours = Fraction.sum(cells.map(({ summary }) => summary?.totalHours ?? 0));

  return (
    <View style={styles.person}>
      <View style={styles.personHeading}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {person.displayName}
        </AppText>
        <AppText variant="caption" tone="muted" isFigure>
          {`${person.isOnProject ? '' : 'Left the project · '}${formatQuantity(totalHours)} h`}
        </AppText>
      </View>
      <View style={styles.cells}>
        {cells.map(({ month, summary }) => (
          <MonthCell
            key={month.key}
            label={`${person.displayName}, ${formatProjectMonth(month)}`}
            summary={summary}
            queueBadge={isOwn ? getQueueBadge(project.id, month.key) : undefined}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
}

/** The month headings stay in view while the people scroll. */
export function PeopleByMonth({ footer, ...props }: Props & { footer: ReactNode }) {
  return (
    <>
      <MonthHeadings project={props.project} months={props.months} />
      <ScreenList
        items={props.overview.people}
        getKey={(person) => person.userId}
        renderItem={(person) => <PersonRow {...props} person={person} />}
        footer={
          <>
            <StatusLegend />
            {footer}
          </>
        }
        emptyState={
          <EmptyState
            icon="people"
            title="Nobody is on this project"
            message="People appear here when an administrator assigns them."
          />
        }
      />
    </>
  );
}

const CARD_BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg + CARD_BORDER_WIDTH + SPACING.sm,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  person: { gap: SPACING.xs, padding: SPACING.sm },
  personHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  name: { flex: 1 },
  cells: { flexDirection: 'row' },
});
