import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { DAYS_PER_YEAR } from '@consorta/domain/personnelCost';
import { AppText } from '../../components/AppText';
import { CaptionedFigure } from '../../components/CaptionedFigure';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { StatusBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import type { Schema } from '../../lib/apiContract';
import { getPersonName } from '../people/PersonRow';
import { formatUnits } from './personnelLabels';

type MemberRate = Schema<'MemberRate'>;

const COST_GAP_STATUS: StatusAppearance = {
  label: 'Costs missing',
  icon: 'warning',
  tone: 'warning',
};

type Props = {
  member: MemberRate;
  onPress(): void;
};

export function MemberRateRow({ member, onPress }: Props) {
  const { rate, hours, isActive, hasHoursWithoutRate } = member;
  const name = getPersonName(member);
  const isNarrow = useIsNarrowWindow();
  const rowProps = {
    title: isActive ? name : `${name} (left)`,
    leading: !isNarrow && <Monogram name={name} />,
    onPress,
  };

  if (rate) {
    const dailyRate = rate.dailyRateEur === null ? '–' : formatEuros(rate.dailyRateEur);
    const isStandardYear = rate.isSingleFigure && rate.divisorDays === String(DAYS_PER_YEAR);
    const coverage = isStandardYear ? 'a year' : `for ${formatUnits(rate.divisorDays, 'day')}`;
    const gapStatus = hasHoursWithoutRate ? COST_GAP_STATUS : undefined;
    return (
      <ListRow
        {...rowProps}
        subtitle={`${formatEuros(rate.annualCostEur)} ${coverage}`}
        detail={gapStatus && <StatusBadge status={gapStatus} isInline />}
        trailing={<CaptionedFigure value={dailyRate} caption="a day" />}
        statusLabel={[`${dailyRate} a day`, gapStatus?.label].filter(Boolean).join(', ')}
      />
    );
  }

  const missingRateStatus: StatusAppearance = {
    label: `${formatQuantity(hours)} h without a rate`,
    icon: 'warning',
    tone: 'warning',
  };
  return (
    <ListRow
      {...rowProps}
      subtitle={hasHoursWithoutRate ? undefined : 'No rate yet'}
      detail={hasHoursWithoutRate && <StatusBadge status={missingRateStatus} isInline />}
      statusLabel={hasHoursWithoutRate ? missingRateStatus.label : undefined}
      trailing={
        <AppText variant="label" tone="accent">
          Add
        </AppText>
      }
    />
  );
}
