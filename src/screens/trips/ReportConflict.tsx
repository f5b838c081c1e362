import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useTrips } from '../../hooks/trips';
import { expenseReportKind, toServerState } from '../../offline/kinds/expenseReportKind';
import { discardRecord, overwriteServerCopy } from '../../offline/recordActions';
import { ExpenseItemList } from './ExpenseItemList';
import type { OwnReportProps } from './useOwnReport';

const TITLE = 'Choose a version';

/** Replaces the report while the phone's draft and the server's copy differ. */
export function ReportConflict({ project, trip, report }: OwnReportProps) {
  const tripsQuery = useTrips(project.id);
  const [choice, setChoice] = useState<'phone' | 'server'>();
  const { queuedDraft, canWrite } = report;
  // The cached copy is the draft's own base until the newer one arrives.
  const isOutdated =
    tripsQuery.isStale && trip.ownReport?.version === queuedDraft?.serverState.report?.version;
  if (!queuedDraft || isOutdated) {
    return <QueryFallbackScreen title={TITLE} queries={[{ ...tripsQuery, data: undefined }]} />;
  }

  const footer = (
    <ScreenFooter
      hint={
        canWrite
          ? undefined
          : { icon: 'lock-closed', text: 'The server’s version can no longer be changed' }
      }
    >
      <AppButton
        label="Keep this phone’s"
        variant="outline"
        isDisabled={!canWrite}
        onPress={() => setChoice('phone')}
      />
      <AppButton label="Keep the server’s" variant="outline" onPress={() => setChoice('server')} />
    </ScreenFooter>
  );
  const subtitle = `${project.acronym} · ${trip.destination}`;

  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={subtitle} />} footer={footer}>
      <ScreenScrollView>
        <Notice
          tone="warning"
          title="This report was changed somewhere else"
          message="Nothing has been overwritten."
        />
        <ExpenseItemList title="On this phone" items={report.items} />
        <ExpenseItemList title="On the server" items={trip.ownReport?.items ?? []} />
      </ScreenScrollView>
      {choice && (
        <ConfirmationSheet
          title={choice === 'phone' ? 'Keep this phone’s items?' : 'Keep the server’s items?'}
          message="The other version is deleted. This cannot be undone."
          confirmLabel="Keep this version"
          needsConnection={false}
          onConfirm={() =>
            choice === 'phone'
              ? overwriteServerCopy(expenseReportKind, trip.id, toServerState(trip.ownReport))
              : discardRecord(queuedDraft.key)
          }
          onClose={() => setChoice(undefined)}
        />
      )}
    </Screen>
  );
}
