import { formatCount } from '@consorta/domain/numberFormat';
import { sumHours } from '@consorta/domain/timesheetRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import type { IconName } from '../../components/AppIcon';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useIsSending } from '../../hooks/offlineRecords';
import { useOwnEntries } from '../../hooks/timesheets';
import { formatCalendarDate, getToday } from '../../lib/calendar';
import { useConnectionStatus } from '../../store/connectionStore';
import { showSuccess } from '../../store/snackbarStore';
import { FillWeekdaysSheet } from './FillWeekdaysSheet';
import { formatHours } from './timesheetDays';
import { copyMonthEntries, listEmptyWeekdays } from './timesheetEntries';
import { useIsNarrowEditor } from './useIsNarrowEditor';
import type { MonthEditor } from './useMonthEditor';

type Props = {
  editor: MonthEditor;
};

function SubmitSheet({ editor, onClose }: Props & { onClose(): void }) {
  const { entries, project, monthName } = editor;
  const futureDates = new Set(entries.map(({ date }) => date).filter((date) => date > getToday()));
  return (
    <ConfirmationSheet
      title={`Submit ${monthName}?`}
      message={`You confirm that you worked ${formatHours(sumHours(entries))} on ${project.acronym}. This is your signature: you can change the month again only if it is returned.`}
      confirmLabel="Sign and submit"
      needsConnection={false}
      onConfirm={editor.submitMonth}
      onClose={onClose}
    >
      {futureDates.size > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(futureDates.size, 'day is', 'days are')} still to come`}
          message="An auditor may question hours that were signed before they were worked."
        />
      )}
    </ConfirmationSheet>
  );
}

function EditingFooter({ editor }: Props) {
  const { project, month, entries, activeWorkPackages } = editor;
  const isNarrow = useIsNarrowEditor();
  const [openSheet, setOpenSheet] = useState<'fill' | 'submit'>();
  const lastMonth = project.months.find(({ number }) => number === month.number - 1);
  const lastMonthEntries = useOwnEntries(project.id, lastMonth?.key).filter(({ wpId }) =>
    activeWorkPackages.some(({ id }) => id === wpId),
  );
  const canCopy = lastMonth !== undefined && entries.length === 0 && lastMonthEntries.length > 0;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ScreenFooter>
        <AppButton
          label="Fill weekdays"
          icon={isNarrow ? undefined : 'flash'}
          variant="outline"
          isDisabled={listEmptyWeekdays(entries, month).length === 0}
          onPress={() => setOpenSheet('fill')}
        />
        {canCopy && (
          <AppButton
            label="Copy last month"
            onPress={() => {
              editor.saveEntries(copyMonthEntries(lastMonthEntries, lastMonth, month));
              showSuccess('Copied weekday by weekday. Check your days off.');
            }}
          />
        )}
        {!canCopy && (
          <AppButton
            label="Submit month"
            isDisabled={entries.length === 0 || editor.violationMessage !== undefined}
            onPress={() => setOpenSheet('submit')}
          />
        )}
      </ScreenFooter>
      {openSheet === 'fill' && (
        <FillWeekdaysSheet
          editor={editor}
          lastMonthEntries={lastMonthEntries}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'submit' && <SubmitSheet editor={editor} onClose={closeSheet} />}
    </>
  );
}

function WaitingFooter({ editor: { queuedDraft, entries, saveEntries } }: Props) {
  const isSending = useIsSending(queuedDraft?.key);
  const isOffline = useConnectionStatus() === 'offline';
  const text = isOffline
    ? 'We will send this month when you are back online'
    : 'We will keep trying until this month is sent';

  if (isSending) {
    return (
      <ScreenFooter>
        <AppButton label="Submitting" isLoading onPress={() => {}} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter hint={{ icon: 'time', text }}>
      {queuedDraft?.canEdit && (
        <AppButton
          label="Withdraw and edit"
          variant="outline"
          onPress={() => saveEntries(entries)}
        />
      )}
    </ScreenFooter>
  );
}

function describeSignature({ timesheet }: MonthEditor): { icon: IconName; text: string } {
  if (timesheet?.status === 'approved' && timesheet.reviewedAt) {
    const date = formatCalendarDate(timesheet.reviewedAt);
    return { icon: 'checkmark-circle', text: `Approved by ${timesheet.reviewerName} on ${date}` };
  }
  if (timesheet?.status === 'submitted' && timesheet.submittedAt) {
    const date = formatCalendarDate(timesheet.submittedAt);
    return { icon: 'paper-plane', text: `Sent for approval on ${date}` };
  }
  return { icon: 'lock-closed', text: 'This month is read-only' };
}

function ReadOnlyFooter({ editor }: Props) {
  const navigation = useNavigation();
  const { timesheet, project, month } = editor;
  return (
    <ScreenFooter hint={describeSignature(editor)}>
      {timesheet?.canApprove && (
        <AppButton
          label="Review and approve"
          variant="outline"
          onPress={() =>
            navigation.navigate('TimesheetReview', {
              projectId: project.id,
              userId: timesheet.userId,
              month: month.key,
            })
          }
        />
      )}
    </ScreenFooter>
  );
}

export function MonthFooter({ editor }: Props) {
  if (editor.isEditable) {
    return <EditingFooter editor={editor} />;
  }
  if (editor.queuedDraft?.status === 'submitting') {
    return <WaitingFooter editor={editor} />;
  }
  return <ReadOnlyFooter editor={editor} />;
}
