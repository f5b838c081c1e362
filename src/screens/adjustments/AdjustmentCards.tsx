import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import type { StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { useOpenCheckTarget } from '../reports/useOpenCheckTarget';
import { AdjustmentFiguresCard } from './AdjustmentFiguresCard';
import { DeleteAdjustmentButton } from './DeleteAdjustmentButton';

const APPEARANCES = {
  proposed: { label: 'Proposed', icon: 'bulb', tone: 'warning' },
  proposal: { label: 'Accepted', icon: 'checkmark-circle', tone: 'success' },
  manual: { label: 'Entered by hand', icon: 'create', tone: 'info' },
  void: { label: 'Void', icon: 'remove-circle', tone: 'neutral' },
} satisfies Record<string, StatusAppearance>;

type HeadingProps = {
  periodIndex: number;
  status: StatusAppearance;
  text: string;
};

function CardHeading({ periodIndex, status, text }: HeadingProps) {
  return (
    <View style={styles.block}>
      <View style={styles.titleRow}>
        <AppText variant="strong" role="heading">
          Period {periodIndex}
        </AppText>
        <StatusBadge status={status} />
      </View>
      <AppText variant="secondary" tone="secondary">
        {text}
      </AppText>
    </View>
  );
}

type ProposalProps = {
  params: StatementParams;
  proposal: Schema<'AdjustmentProposal'>;
};

export function ProposalCard({ params, proposal }: ProposalProps) {
  const navigation = useNavigation();
  const { projectId, periodId } = params;
  const { adjustedPeriodId, adjustedPeriodIndex, claimed, recalculated, blockingCheck } = proposal;
  const openTarget = useOpenCheckTarget({ ...params, periodId: adjustedPeriodId });
  const target = blockingCheck?.findings[0]?.target;
  const text = `You claimed ${formatEuros(claimed.totalEur)}. Today’s records give ${formatEuros(recalculated.totalEur)}. The difference is not in this statement until you accept it.`;
  const openForm = () =>
    navigation.navigate('EditAdjustment', {
      projectId,
      periodId,
      proposedPeriodId: adjustedPeriodId,
    });

  return (
    <AdjustmentFiguresCard
      figures={proposal.figures}
      header={
        <CardHeading periodIndex={adjustedPeriodIndex} status={APPEARANCES.proposed} text={text} />
      }
      footer={
        <View style={styles.block}>
          {blockingCheck ? (
            <Notice
              tone="danger"
              title={blockingCheck.title}
              message={`${blockingCheck.summary}. Fix this before you accept the proposal.`}
              action={target && { label: 'Fix', onPress: () => openTarget(target) }}
            />
          ) : (
            <AppButton label="Accept proposal" needsConnection onPress={openForm} />
          )}
        </View>
      }
    />
  );
}

type AdjustmentProps = {
  adjustment: Schema<'CostAdjustment'>;
  isLocked: boolean;
};

export function AdjustmentCard({ adjustment, isLocked }: AdjustmentProps) {
  const navigation = useNavigation();
  const { id, projectId, periodId, adjustedPeriodIndex, attachments, isVoid } = adjustment;
  const status = APPEARANCES[isVoid ? 'void' : adjustment.origin];
  const openForm = () =>
    navigation.navigate('EditAdjustment', { projectId, periodId, adjustmentId: id });

  const footer = (
    <View style={styles.block}>
      {attachments.map((file) => (
        <AttachmentRow key={file.id} file={file} />
      ))}
      {isVoid && (
        <Notice
          tone="neutral"
          icon="lock-open"
          title="An earlier period was reopened, so this is not claimed"
          message="Make the correction in the reopened period."
        />
      )}
      {!isLocked && (
        <View style={styles.actions}>
          {/* The list recycles cards, and an open confirmation must not pass to another one. */}
          <DeleteAdjustmentButton key={id} adjustment={adjustment} />
          {!isVoid && <AppButton label="Edit" icon="create" variant="text" onPress={openForm} />}
        </View>
      )}
    </View>
  );

  return (
    <AdjustmentFiguresCard
      figures={adjustment.figures}
      header={
        <CardHeading
          periodIndex={adjustedPeriodIndex}
          status={status}
          text={adjustment.explanation}
        />
      }
      footer={(!isLocked || attachments.length > 0) && footer}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
