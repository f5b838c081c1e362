import { findLatestSubmittedPeriod } from '@consorta/domain/statementRules';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { CommentSheet } from '../../components/sheets/CommentSheet';
import { useReopenPeriod } from '../../hooks/periodReports';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';

type Props = {
  project: Schema<'Project'>;
  period: Schema<'ReportingPeriod'>;
};

/** The coordinator's action on a submitted period. */
export function ReopenFooter({ project, period }: Props) {
  const reopenPeriod = useReopenPeriod(period.id);
  const [isReopening, setIsReopening] = useState(false);
  const latestIndex = findLatestSubmittedPeriod(project.periods)?.index ?? period.index;

  async function submitReason(reason: string) {
    await reopenPeriod.mutateAsync(reason);
    showSuccess(`Period ${period.index} reopened`);
  }

  if (latestIndex > period.index) {
    const text = 'A later period is submitted, so partners correct this one with adjustments';
    return <ScreenFooter hint={{ icon: 'lock-closed', text }} />;
  }
  return (
    <>
      <ScreenFooter>
        <AppButton
          label="Reopen period"
          icon="lock-open"
          variant="outline"
          needsConnection
          onPress={() => setIsReopening(true)}
        />
      </ScreenFooter>
      {isReopening && (
        <CommentSheet
          title={`Reopen period ${period.index}?`}
          message="Do this when the Commission has sent the report back. The submitted version is kept. Adjustments to this period become void, and ready statements of later periods go back to draft."
          fieldLabel="Reason"
          submitLabel="Reopen period"
          onSubmit={submitReason}
          onClose={() => setIsReopening(false)}
        />
      )}
    </>
  );
}
