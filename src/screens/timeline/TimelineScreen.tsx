import { isMonthInRange } from '@consorta/domain/planRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useDeliverables } from '../../hooks/deliverables';
import { useProject } from '../../hooks/projects';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { MarkerLegend } from './DueMarker';
import { DueNextSection } from './DueNextSection';
import { LaneRow } from './LaneRow';
import { LaneSheet } from './LaneSheet';
import { getYearMonths } from './monthScale';
import { TimelineAxis } from './TimelineAxis';
import { TimelineHeader } from './TimelineHeader';
import { createTimelineScale, listTimelineLanes } from './timelineLanes';

function EmptyTimeline({ project: { id: projectId, role } }: { project: Schema<'Project'> }) {
  const navigation = useNavigation();
  const addAction = {
    label: 'Add work package',
    icon: 'add' as const,
    onPress: () => navigation.navigate('EditWorkPackage', { projectId }),
  };
  return (
    <EmptyState
      icon="calendar"
      title="Nothing is planned for these months"
      message="Work packages, deliverables and milestones appear here when the coordinator adds them."
      action={role === 'coordinator' ? addAction : undefined}
    />
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function TimelineScreen({ route }: Props) {
  const { projectId } = route.params;
  const [year, setYear] = useState<number>();
  const [openLaneKey, setOpenLaneKey] = useState<string>();
  const projectQuery = useProject(projectId);
  const workPackagesQuery = useWorkPackages(projectId);
  const deliverablesQuery = useDeliverables(projectId);
  const project = projectQuery.data;
  if (!project || !workPackagesQuery.data || !deliverablesQuery.data) {
    const queries = [projectQuery, workPackagesQuery, deliverablesQuery];
    return <QueryFallbackScreen title="Timeline" queries={queries} />;
  }

  const range =
    year === undefined
      ? { startMonth: 1, endMonth: project.durationMonths }
      : getYearMonths(year, project.durationMonths);
  const scale = createTimelineScale(project, range);
  const deliverables = deliverablesQuery.data.filter(({ dueMonth }) =>
    isMonthInRange(dueMonth, range),
  );
  const lanes = listTimelineLanes(workPackagesQuery.data, deliverables, range);
  const openLane = lanes.find(({ key }) => key === openLaneKey);

  return (
    <Screen header={<TimelineHeader project={project} year={year} onYearChange={setYear} />}>
      <TimelineAxis scale={scale} />
      <ScreenList
        items={lanes}
        getKey={(lane) => lane.key}
        renderItem={(lane) => (
          <LaneRow lane={lane} scale={scale} onPress={() => setOpenLaneKey(lane.key)} />
        )}
        footer={
          deliverables.length > 0 && (
            <>
              <MarkerLegend />
              <DueNextSection projectId={projectId} deliverables={deliverables} />
            </>
          )
        }
        emptyState={<EmptyTimeline project={project} />}
      />
      {openLane && (
        <LaneSheet project={project} lane={openLane} onClose={() => setOpenLaneKey(undefined)} />
      )}
    </Screen>
  );
}
