import { Fraction } from '@consorta/domain/fraction';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { useAdjustments } from '../../hooks/adjustments';
import type { StatementParams } from '../../hooks/statements';
import { formatSignedEuros } from '../reports/statementLabels';

type Props = {
  params: StatementParams;
};

/** On an open statement: each earlier period whose records no longer match what was claimed. */
export function ProposalNotices({ params }: Props) {
  const navigation = useNavigation();
  const proposals = useAdjustments(params.periodId).data?.proposals ?? [];
  return proposals.map(({ adjustedPeriodIndex, claimed, figures, blockingCheck }) => (
    <Notice
      key={adjustedPeriodIndex}
      tone="warning"
      icon="swap-vertical"
      title={
        Fraction.from(claimed.totalEur).isZero()
          ? `Your period ${adjustedPeriodIndex} costs have not been claimed`
          : `Period ${adjustedPeriodIndex} differs from today’s records`
      }
      // The amount comes first, because a line can break between its sign and the euro sign.
      message={
        blockingCheck?.title ?? `${formatSignedEuros(figures.totalEur)} proposed as an adjustment`
      }
      action={{ label: 'Review', onPress: () => navigation.navigate('Adjustments', params) }}
    />
  ));
}
