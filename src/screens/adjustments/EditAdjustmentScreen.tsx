import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useAdjustments } from '../../hooks/adjustments';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';

const TITLE = 'Adjustment';

type Params = {
  projectId: string;
  periodId: string;
  /** The adjustment to edit. */
  adjustmentId?: string;
  /** The submitted period whose proposal to accept. */
  proposedPeriodId?: string;
};

type EditorProps = Params & {
  project: Schema<'Project'>;
  list: Schema<'CostAdjustmentList'>;
};

function AdjustmentEditor({
  project,
  periodId,
  list,
  adjustmentId,
  proposedPeriodId,
}: EditorProps) {
  const adjustment = list.items.find(({ id }) => id === adjustmentId);
  const proposal = list.proposals.find((item) => item.adjustedPeriodId === proposedPeriodId);
  // Accepting a proposal takes it off the list while its form is still on the screen.
  const [initial] = useState({ adjustment, proposal });

  if ((adjustmentId && !initial.adjustment) || (proposedPeriodId && !initial.proposal)) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          icon="swap-vertical"
          title="This is no longer available"
          message="It was changed somewhere else. Go back to see the current adjustments."
        />
      </Screen>
    );
  }
  return (
    <AdjustmentFormScreen
      project={project}
      periodId={periodId}
      adjustment={adjustment}
      proposal={proposal ?? initial.proposal}
    />
  );
}

export function EditAdjustmentScreen({ route: { params } }: StaticScreenProps<Params>) {
  const projectQuery = useProject(params.projectId);
  const listQuery = useAdjustments(params.periodId);
  return projectQuery.data && listQuery.data ? (
    <AdjustmentEditor {...params} project={projectQuery.data} list={listQuery.data} />
  ) : (
    <QueryFallbackScreen title={TITLE} queries={[projectQuery, listQuery]} />
  );
}
