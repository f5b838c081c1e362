import { isActionAllowed } from '@consorta/domain/approvalStatus';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../components/screen/Screen';
import { QueryFallback, QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useQueuedDraft, useQueuedDrafts } from '../../hooks/offlineRecords';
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
import { TimesheetHeader } from './TimesheetHeader';
import type { ProjectMonth } from './useMonthEditor';

type MonthProps = {
  project: Schema<'Project'>;
  month: ProjectMonth;
  summary: Schema<'TimesheetSummary'> | undefined;
  onSelectMonth(monthKey: string): void;
};

function TimesheetMonth({ project, month, summary, onSelectMonth }: MonthProps) {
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
      <Screen
        header={<TimesheetHeader project={project} month={month} onSelectMonth={onSelectMonth} />}
      >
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
      onSelectMonth={onSelectMonth}
    />
  );
}

type Props = StaticScreenProps<{ projectId: string; month?: string }>;

export function TimesheetScreen({ route }: Props) {
  const { projectId } = route.params;
  const projectQuery = useProject(projectId);
  const summariesQuery = useOwnTimesheetSummaries(projectId);
  const queuedDrafts = useQueuedDrafts(timesheetKind);
  const isOnline = useConnectionStatus() === 'online';
  const [monthKey, setMonthKey] = useState(route.params.month);
  const project = projectQuery.data;
  const month = project?.months.find(({ key }) => key === monthKey);

  const findSummary = (key: string) => summariesQuery.data?.find((item) => item.monthKey === key);

  function getMonthStatus(key: string) {
    const queuedDraft = queuedDrafts.find(
      ({ draft: { path } }) => path.projectId === projectId && path.month === key,
    );
    if (queuedDraft?.status === 'submitting') {
      return 'submitted';
    }
    return findSummary(key)?.status ?? (queuedDraft && 'draft');
  }

  if (!project || !month) {
    // Chosen once, so that the screen stays on its month when that is submitted.
    if (project && !(isOnline && summariesQuery.isLoading)) {
      setMonthKey(project.months[chooseDefaultMonthNumber(project, getMonthStatus) - 1]?.key);
    }
    return <QueryFallbackScreen title="Timesheet" queries={[projectQuery, summariesQuery]} />;
  }
  return (
    <TimesheetMonth
      key={month.key}
      project={project}
      month={month}
      summary={findSummary(month.key)}
      onSelectMonth={setMonthKey}
    />
  );
}
