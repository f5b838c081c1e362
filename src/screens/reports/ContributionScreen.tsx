import { formatEuros } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import type { StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import type { StatementParams } from '../../hooks/statements';
import { METHOD_LABELS } from '../personnel/personnelLabels';
import { ExplanationCard } from './ExplanationCard';
import { FigureRow } from './FigureRow';
import { StatementHeader } from './StatementHeader';
import { formatSignedEuros } from './statementLabels';
import { StatementLoader, type LoadedStatement } from './StatementLoader';

const TITLE = 'EU contribution';

function Contribution({ project, statement }: LoadedStatement) {
  const contribution = formatEuros(statement.euContributionEur);
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={TITLE}
      amountLabel="Requested"
      amount={contribution}
    />
  );

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <ExplanationCard
          explanation="The statement’s total, with its adjustments, times the partner’s funding rate. The coordinator enters the rate from the grant agreement."
          article="5"
        />
        <ListCard>
          <FigureRow title="Costs of the period" value={formatEuros(statement.periodCostsEur)} />
          <FigureRow
            title="Adjustments"
            value={formatSignedEuros(statement.adjustmentFigures.totalEur)}
          />
          <FigureRow variant="subtotal" title="Total" value={formatEuros(statement.totalEur)} />
          <FigureRow
            variant="contribution"
            title={`${formatRatio(statement.fundingRate)} of the total`}
            value={contribution}
          />
        </ListCard>
        <Section title={statement.orgShortName}>
          <ListCard>
            <FigureRow title="Partner number" value={String(statement.partnerNumber)} />
            <FigureRow title="PIC" value={statement.pic ?? 'Not entered'} />
            <FigureRow
              title="Daily rates"
              value={METHOD_LABELS[statement.personnelCostMethod].title}
            />
          </ListCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

export function ContributionScreen({ route }: StaticScreenProps<StatementParams>) {
  return (
    <StatementLoader
      title={TITLE}
      params={route.params}
      renderScreen={(loaded) => <Contribution {...loaded} />}
    />
  );
}
