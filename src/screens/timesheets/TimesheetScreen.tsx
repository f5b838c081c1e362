import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/screen/Screen';
import { QueryFallback, QueryFallbackScreen } from '../../components/states/QueryFallback';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import { getQueueBadge, useQueuedDraft, useQueuedDrafts } from '../../hooks/offlineRecords';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import {
  listCachedTimesheets,
  useOwnTimesheetSummaries,
  useTimesheet,
} from '../../hooks/timesheets';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { getTimesheetId, timesheetKind } from '../../offline/kinds/timesheetKind';
import { useConnectionStatus } from '../../store/connectionStore';
import { chooseDefaultMonthNumber } from './defaultMonth';
import { createBaseline, estimateBaseline } from './monthBaseline';
import { MonthEditorView } from './MonthEditorView';
import { MonthPickerSheet } from './MonthPickerSheet';
import { TimesheetHeader } from './TimesheetHeader';
import type { ProjectMonth } from './useMonthEditor';

type MonthProps = {
  project: Schema<'Project'>;
  month: ProjectMonth;
  summary: Schema<'TimesheetSummary'> | undefined;
  renderHeader(status?: StatusAppearance): ReactElement;
};

function TimesheetMonth({ project, month, summary, renderHeader }: MonthProps) {
  const path = { projectId: project.id, userId: useCurrentUser().id, month: month.key };
  const timesheetQuery = useTimesheet(path);
  const workPackagesQuery = useWorkPackages(project.id);
  const hasQueuedDraft = useQueuedDraft(timesheetKind, getTimesheetId(path)) !== undefined;
  const isOnline = useConnectionStatus() === 'online';
  const timesheet = timesheetQuery.data;
  const workPackages = workPackagesQuery.data;
  const canStartOffline = !isOnline && isActionAllowed(summary?.status ?? 'draft', 'edit');

  if (!workPackages || !(timesheet || hasQueuedDraft || canStartOffline)) {
    return (
      <Screen header={renderHeader()}>
        <QueryFallback queries={[timesheetQuery, workPackagesQuery]} />
      </Screen>
    );
  }
  const baseline = timesheet
    ? createBaseline(timesheet)
    : estimateBaseline(month, listCachedTimesheets(path.userId));
  return (
    <MonthEditorView
      data={{ project, month, workPackages, timesheet, baseline }}
      renderHeader={renderHeader}
    />
  );
}

type Props = StaticScreenProps<{ projectId: string; month?: string }>;

export function TimesheetScreen({ route: { params } }: Props) {
  const { projectId } = params;
  const navigation = useNavigation();
  const projectQuery = useProject(projectId);
  const summariesQuery = useOwnTimesheetSummaries(projectId);
  const queuedDrafts = useQueuedDrafts(timesheetKind);
  const isOnline = useConnectionStatus() === 'online';
  const [defaultMonthKey, setDefaultMonthKey] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const project = projectQuery.data;

  const findMonth = (key: string | undefined) => project?.months.find((item) => item.key === key);
  const findSummary = (key: string) => summariesQuery.data?.find((item) => item.monthKey === key);
  const findQueuedDraft = (key: string) =>
    queuedDrafts.find(({ draft: { path } }) => path.projectId === projectId && path.month === key);

  function getMonthStatus(key: string) {
    const queuedDraft = findQueuedDraft(key);
    if (queuedDraft?.status === 'submitting') {
      return 'submitted';
    }
    return findSummary(key)?.status ?? (queuedDraft && 'draft');
  }

  function getMonthAppearance(key: string) {
    const status = getQueueBadge(findQueuedDraft(key)?.status) ?? getMonthStatus(key);
    return status && STATUSES[status];
  }

  function selectMonth(key: string) {
    setIsPickerOpen(false);
    navigation.setParams({ month: key });
  }

  const month = findMonth(params.month) ?? findMonth(defaultMonthKey);
  if (!project || !month) {
    // Chosen once, so that the screen stays on its month when that is submitted.
    if (project && !(isOnline && summariesQuery.isLoading)) {
      setDefaultMonthKey(
        project.months[chooseDefaultMonthNumber(project, getMonthStatus) - 1]?.key,
      );
    }
    return <QueryFallbackScreen title="Timesheet" queries={[projectQuery, summariesQuery]} />;
  }
  return (
    <>
      <TimesheetMonth
        key={month.key}
        project={project}
        month={month}
        summary={findSummary(month.key)}
        renderHeader={(status) => (
          <TimesheetHeader
            project={project}
            month={month}
            status={status}
            onSelectMonth={selectMonth}
            onOpenPicker={() => setIsPickerOpen(true)}
          />
        )}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          project={project}
          selectedKey={month.key}
          getStatus={getMonthAppearance}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
