import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { StatusBadge } from '../../components/StatusBadge';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { describeCheckCounts } from './checkLabels';
import { getStatementStatus } from './statementLabels';

type Report = Schema<'PeriodReport'>;

type Props = {
  partner: Report['statements'][number] | Report['associatedPartners'][number];
};

export function ReportPartnerRow({ partner }: Props) {
  const navigation = useNavigation();
  const { orgShortName } = partner;
  const leading = <Monogram name={orgShortName} />;
  if (!('status' in partner)) {
    const subtitle = 'Associated partner, files no statement';
    return <ListRow title={orgShortName} subtitle={subtitle} leading={leading} />;
  }

  const status = getStatementStatus(partner);
  return (
    <ListRow
      title={orgShortName}
      subtitle={describeCheckCounts(partner.checkCounts)}
      detail={<StatusBadge status={status} isInline />}
      value={formatEuros(partner.totalEur)}
      leading={leading}
      statusLabel={status.label}
      onPress={() => navigation.navigate('Statement', getStatementParams(partner))}
    />
  );
}
