import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { PeriodRow } from './PeriodRow';

type Props = {
  project: Schema<'Project'>;
};

export function PeriodsSection({ project: { id: projectId, role, periods } }: Props) {
  const navigation = useNavigation();
  const { orgId } = useCurrentUser();

  function openPeriod(periodId: string) {
    if (role === 'coordinator') {
      navigation.navigate('PeriodReport', { projectId, periodId });
    } else if (orgId) {
      navigation.navigate('Statement', { projectId, periodId, orgId });
    }
  }

  return (
    <Section title="Periods">
      <ListCard>
        {periods.map((period) => (
          <PeriodRow
            key={period.id}
            period={period}
            onPress={role === 'staff' ? undefined : () => openPeriod(period.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
