import { getBudgetPace } from '@consorta/domain/budgetPace';
import { formatEuros } from '@consorta/domain/numberFormat';
import { StackActions, useNavigation } from '@react-navigation/native';
import { CaptionedFigure } from '../../components/CaptionedFigure';
import { CollapsibleListCard } from '../../components/CollapsibleListCard';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { isNonZero, PACE_STATUSES } from './budgetLabels';

const COLLAPSED_PARTNER_COUNT = 8;
const NO_BUDGET_STATUS = { ...STATUSES.draft, label: 'No budget' };

type RowProps = {
  project: Schema<'Project'>;
  partner: Schema<'ConsortiumBudget'>['partners'][number];
};

function PartnerBudgetRow({ project, partner }: RowProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { orgId, orgShortName, plannedEur, actualEur } = partner;
  const hasPlan = isNonZero(plannedEur);
  const status = hasPlan
    ? PACE_STATUSES[getBudgetPace(partner, project, getToday())]
    : NO_BUDGET_STATUS;
  const value = formatEuros(actualEur, 0);
  const caption = hasPlan ? `of ${formatEuros(plannedEur, 0)}` : 'spent';

  return (
    <ListRow
      title={orgShortName}
      leading={!isNarrow && <Monogram name={orgShortName} />}
      detail={<StatusBadge status={status} isInline />}
      trailing={<CaptionedFigure value={value} caption={caption} />}
      statusLabel={`${value} ${caption}, ${status.label}`}
      // navigate() would replace this screen's parameters, and Back would skip the consortium.
      onPress={() =>
        navigation.dispatch(StackActions.push('Budget', { projectId: project.id, orgId }))
      }
    />
  );
}

type Props = {
  project: Schema<'Project'>;
  budget: Schema<'ConsortiumBudget'>;
};

export function PartnerBudgetsSection({ project, budget: { partners } }: Props) {
  return (
    <Section title="By partner">
      <CollapsibleListCard
        collapsedRowCount={COLLAPSED_PARTNER_COUNT}
        rows={partners.map((partner) => (
          <PartnerBudgetRow key={partner.orgId} project={project} partner={partner} />
        ))}
      />
    </Section>
  );
}
