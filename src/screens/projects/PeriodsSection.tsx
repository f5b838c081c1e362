import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { PeriodRow } from './PeriodRow';

type Props = {
  project: Schema<'Project'>;
};

export function PeriodsSection({ project: { periods } }: Props) {
  return (
    <Section title="Periods">
      <ListCard>
        {periods.map((period) => (
          <PeriodRow key={period.id} period={period} />
        ))}
      </ListCard>
    </Section>
  );
}
