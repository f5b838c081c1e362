import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { CaptionedFigure } from '../../components/CaptionedFigure';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { StatusBadge } from '../../components/StatusBadge';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { describeMostSevereChecks } from './checkLabels';
import { getStatementStatus } from './statementLabels';

type Report = Schema<'PeriodReport'>;

type Props = {
  partner: Report['statements'][number] | Report['associatedPartners'][number];
};

export function ReportPartnerRow({ partner }: Props) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { orgShortName } = partner;
  const leading = <Monogram name={orgShortName} />;
  if (!('status' in partner)) {
    const subtitle = 'Associated partner, files no statement';
    return <ListRow title={orgShortName} subtitle={subtitle} leading={leading} />;
  }

  const status = getStatementStatus(partner);
  const total = formatEuros(partner.totalEur);
  const checkText = describeMostSevereChecks(partner.checkCounts);
  // Beside the name, a large total would leave it too little of a narrow window.
  const figureText = [total, checkText].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={orgShortName}
      leading={leading}
      detail={
        <>
          {isNarrow && <AppText variant="secondary">{figureText}</AppText>}
          <StatusBadge status={status} isInline />
        </>
      }
      trailing={!isNarrow && <CaptionedFigure value={total} caption={checkText} />}
      statusLabel={[checkText, total, status.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Statement', getStatementParams(partner))}
    />
  );
}
