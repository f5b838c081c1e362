import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SignatureSection } from '../../components/SignatureSection';
import type { Schema } from '../../lib/apiContract';
import { DeclarationCard } from '../documents/DeclarationCard';
import { HistoryRow } from '../history/HistoryRow';
import { createBaseline } from '../timesheets/monthBaseline';
import { MonthGrid } from '../timesheets/MonthGrid';
import { MonthSummary } from '../timesheets/MonthSummary';
import { WorkPackageTotals } from '../timesheets/WorkPackageTotals';
import { DayHoursSheet } from './DayHoursSheet';

type Props = {
  timesheet: Schema<'TimesheetMonth'>;
  workPackages: readonly Schema<'WorkPackage'>[];
};

function ReviewNotices({ timesheet }: Pick<Props, 'timesheet'>) {
  const { status, lockedByPeriodIndex, reviewerName, comment } = timesheet;
  return (
    <>
      {lockedByPeriodIndex !== null && (
        <Notice
          tone="neutral"
          title={`Locked by period ${lockedByPeriodIndex}`}
          message="Its report has been submitted, so this month can no longer be approved or returned."
        />
      )}
      {status === 'draft' && lockedByPeriodIndex === null && (
        <Notice
          tone="info"
          title="Not submitted yet"
          message="These hours can still change. You can approve them once they are submitted."
        />
      )}
      {status === 'returned' && (
        <Notice
          tone="warning"
          icon="arrow-undo"
          title={`Comment from ${reviewerName}`}
          message={comment}
        />
      )}
    </>
  );
}

export function ReviewedMonth({ timesheet, workPackages }: Props) {
  const [selectedDate, setSelectedDate] = useState<string>();
  const { entries } = timesheet;
  const usedWorkPackages = workPackages.filter(({ id }) => entries.some(({ wpId }) => wpId === id));

  return (
    <ScreenScrollView>
      <ReviewNotices timesheet={timesheet} />
      {entries.length > 0 && (
        <WorkPackageTotals workPackages={usedWorkPackages} entries={entries} />
      )}
      <MonthGrid
        month={timesheet}
        entries={entries}
        workPackages={usedWorkPackages}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      <MonthSummary entries={entries} baseline={createBaseline(timesheet)} />
      <SignatureSection submitterName={timesheet.displayName} record={timesheet} />
      <DeclarationCard timesheet={timesheet} />
      <HistoryRow record={{ recordType: 'timesheet', ...timesheet }} />
      {selectedDate && (
        <DayHoursSheet
          date={selectedDate}
          timesheet={timesheet}
          workPackages={usedWorkPackages}
          onClose={() => setSelectedDate(undefined)}
        />
      )}
    </ScreenScrollView>
  );
}
