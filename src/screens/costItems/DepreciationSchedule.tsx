import { calculateDepreciation, type Equipment } from '@consorta/domain/equipmentCost';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import { ListCard } from '../../components/Card';
import type { Schema } from '../../lib/apiContract';
import { formatUnits } from '../personnel/personnelLabels';
import { FigureRow } from '../reports/FigureRow';

type Props = {
  project: Schema<'Project'>;
  equipment: Equipment;
};

/** What each period claims for one piece of equipment. */
export function DepreciationSchedule({ project, equipment }: Props) {
  const parts = project.periods
    .map((period) => ({ index: period.index, ...calculateDepreciation(equipment, period) }))
    .filter(({ monthsUsed }) => !monthsUsed.isZero());
  const total = Fraction.sum(parts.map(({ costEur }) => costEur.round(2)));
  const usefulLife = formatUnits(String(equipment.usefulLifeMonths), 'month');
  return (
    <ListCard>
      {parts.map(({ index, monthsUsed, costEur }) => (
        <FigureRow
          key={index}
          title={`Period ${index}`}
          value={formatEuros(costEur)}
          detail={{
            title: `${monthsUsed.toDecimalString(2)} of ${usefulLife} × ${formatRatio(equipment.usageShare)}`,
            value: '',
          }}
        />
      ))}
      <FigureRow variant="total" title="Claimed in all" value={formatEuros(total)} />
    </ListCard>
  );
}
