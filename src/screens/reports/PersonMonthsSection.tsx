import { Fraction } from '@consorta/domain/fraction';
import { groupThousands } from '@consorta/domain/numberFormat';
import { ListCard } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { FigureRow } from './FigureRow';

type Props = Pick<Schema<'PeriodReport'>, 'personMonths' | 'workPackages'>;

export function PersonMonthsSection({ personMonths, workPackages }: Props) {
  if (workPackages.length === 0) {
    return null;
  }
  const rounding = Fraction.from(personMonths).subtract(
    Fraction.sum(workPackages.map((workPackage) => workPackage.personMonths)),
  );

  return (
    <Section title="Person-months">
      <ListCard>
        {workPackages.map((workPackage) => (
          <FigureRow
            key={workPackage.id}
            title={`WP${workPackage.number} ${workPackage.title}`}
            value={groupThousands(workPackage.personMonths)}
            leading={<ColorDot colorIndex={workPackage.number - 1} />}
          />
        ))}
        {!rounding.isZero() && <FigureRow title="Rounding" value={rounding.toFixed(2)} />}
        <FigureRow variant="total" title="All work packages" value={groupThousands(personMonths)} />
      </ListCard>
    </Section>
  );
}
