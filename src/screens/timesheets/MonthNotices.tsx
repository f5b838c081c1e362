import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { hasVersionConflict } from '../../offline/offlineRecord';
import { timesheetKind } from '../../offline/kinds/timesheetKind';
import { retryRecord } from '../../offline/recordActions';
import { useConnectionStatus } from '../../store/connectionStore';
import { showFailure } from '../../store/snackbarStore';
import type { MonthEditor } from './useMonthEditor';

type Props = {
  editor: MonthEditor;
};

/** Why the hours on the screen are not the server's: a conflict, a broken limit or a refusal. */
function UnsentHoursNotice({ editor: { queuedDraft, violationMessage } }: Props) {
  const navigation = useNavigation();
  if (queuedDraft && hasVersionConflict(queuedDraft)) {
    return (
      <Notice
        tone="warning"
        title="This month was changed somewhere else"
        message="Choose which version to keep."
        action={{
          label: 'Compare',
          onPress: () => timesheetKind.openConflict?.(navigation, queuedDraft.draft),
        }}
      />
    );
  }
  if (violationMessage) {
    return <Notice tone="danger" title={violationMessage} />;
  }
  return (
    queuedDraft?.refusal && (
      <Notice
        tone="danger"
        title={queuedDraft.refusal.message}
        message="Your hours are kept on this phone."
        action={{
          label: 'Retry',
          onPress: () => void retryRecord(queuedDraft.key).catch(showFailure),
        }}
      />
    )
  );
}

export function MonthNotices({ editor }: Props) {
  const { timesheet, lockedByPeriodIndex, isEditable } = editor;
  const isOnline = useConnectionStatus() === 'online';
  return (
    <>
      <UnsentHoursNotice editor={editor} />
      {lockedByPeriodIndex !== undefined && (
        <Notice
          tone="neutral"
          title={`Locked by period ${lockedByPeriodIndex}`}
          message="Its report has been submitted, so these hours can no longer be changed."
        />
      )}
      {timesheet?.status === 'returned' && (
        <Notice
          tone="warning"
          icon="arrow-undo"
          title={`Returned by ${timesheet.reviewerName ?? 'your approver'}`}
          message={timesheet.comment}
        />
      )}
      {!timesheet && !isOnline && isEditable && (
        <Notice
          tone="info"
          title="You can fill in this month offline"
          message="If it already has hours, you will choose which version to keep."
        />
      )}
    </>
  );
}
