import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useQueuedDraft } from '../../hooks/offlineRecords';
import { useCurrentUser } from '../../hooks/session';
import { useTimesheet } from '../../hooks/timesheets';
import { useWorkPackages } from '../../hooks/workPackages';
import { getTimesheetId, timesheetKind } from '../../offline/kinds/timesheetKind';
import { hasVersionConflict } from '../../offline/offlineRecord';
import { discardRecord, overwriteServerCopy } from '../../offline/recordActions';
import { VersionComparison } from './VersionComparison';

const TITLE = 'Choose a version';

type Props = StaticScreenProps<{ projectId: string; month: string }>;

export function TimesheetConflictScreen({ route }: Props) {
  const navigation = useNavigation();
  const path = { ...route.params, userId: useCurrentUser().id };
  const timesheetQuery = useTimesheet(path);
  const workPackagesQuery = useWorkPackages(path.projectId);
  const queuedDraft = useQueuedDraft(timesheetKind, getTimesheetId(path));
  const [choice, setChoice] = useState<'phone' | 'server'>();
  const timesheet = timesheetQuery.data;
  const workPackages = workPackagesQuery.data;

  if (!queuedDraft || !hasVersionConflict(queuedDraft)) {
    return (
      <EmptyStateScreen
        screenTitle={TITLE}
        icon="checkmark-circle"
        tone="success"
        title="Nothing to choose"
        message="This month has only one version."
      />
    );
  }
  // The cached copy is the draft's own base until the newer one arrives.
  const isOutdated =
    timesheetQuery.isStale && timesheet?.version === queuedDraft.serverState.version;
  if (!timesheet || !workPackages || isOutdated) {
    const queries = [{ ...timesheetQuery, data: undefined }, workPackagesQuery];
    return <QueryFallbackScreen title={TITLE} queries={queries} />;
  }

  const { draft, key } = queuedDraft;
  const { version, status, lockedByPeriodIndex } = timesheet;
  const readOnlyStatus = lockedByPeriodIndex === null ? status : 'locked';
  const canOverwrite = lockedByPeriodIndex === null && isActionAllowed(status, 'edit');

  async function applyChoice() {
    navigation.goBack();
    await (choice === 'phone'
      ? overwriteServerCopy(timesheetKind, getTimesheetId(path), { version })
      : discardRecord(key));
  }

  return (
    <Screen
      header={
        <ScreenHeader title={TITLE} subtitle={`${draft.projectAcronym} · ${draft.monthName}`} />
      }
      footer={
        <ScreenFooter
          hint={
            canOverwrite
              ? undefined
              : { icon: 'lock-closed', text: `The server’s version is already ${readOnlyStatus}` }
          }
        >
          <AppButton
            label="Keep this phone’s"
            variant="outline"
            isDisabled={!canOverwrite}
            onPress={() => setChoice('phone')}
          />
          <AppButton
            label="Keep the server’s"
            variant="outline"
            onPress={() => setChoice('server')}
          />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <AppText variant="secondary" tone="secondary">
          This month was changed somewhere else before your changes arrived. Nothing has been
          overwritten.
        </AppText>
        <VersionComparison
          phoneEntries={draft.entries}
          serverEntries={timesheet.entries}
          workPackages={workPackages}
        />
      </ScreenScrollView>
      {choice && (
        <ConfirmationSheet
          title={choice === 'phone' ? 'Keep this phone’s version?' : 'Keep the server’s version?'}
          message={
            choice === 'phone'
              ? 'It replaces the hours on the server.'
              : 'The changes on this phone are deleted.'
          }
          confirmLabel="Keep this version"
          needsConnection={false}
          onConfirm={applyChoice}
          onClose={() => setChoice(undefined)}
        />
      )}
    </Screen>
  );
}
