import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import type { StatementParams } from '../../hooks/statements';
import { StatementHeader } from '../reports/StatementHeader';
import { StatementLoader, type LoadedStatement } from '../reports/StatementLoader';
import { CalculationCard } from './CalculationCard';
import { isRatedRow } from './calculationSteps';
import { formatCostDates, formatUnits, METHOD_LABELS } from './personnelLabels';

const TITLE = 'How this is calculated';

const UNCOVERED_MESSAGES = {
  noCostEntry: 'No personnel costs cover their dates.',
  noEmployment: 'No contract covers their dates.',
  noDeclarableDays: 'The contracts and parental leave give no declarable days.',
};

function PersonnelCalculation({
  project,
  statement,
  userId,
}: LoadedStatement & { userId: string }) {
  const navigation = useNavigation();
  const allRows = statement.audience === 'partner' ? statement.breakdown.personnel : [];
  const rows = allRows.filter((row) => row.userId === userId);
  const lastRow = rows[rows.length - 1];
  if (!lastRow) {
    return (
      <EmptyStateScreen
        screenTitle={TITLE}
        icon="people"
        title="Nothing to show"
        message="This person has no approved hours here that you can see."
      />
    );
  }

  const ratedRows = rows.filter(isRatedRow);
  const method = ratedRows[0]?.calculation.method;
  const openDetails = (year: number) =>
    navigation.navigate('PersonnelDetails', { userId, year: String(year) });
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={TITLE}
      amountLabel="Personnel cost"
      amount={formatEuros(Fraction.sum(ratedRows.map((row) => row.amountEur)))}
    />
  );

  return (
    <Screen header={header}>
      <ScreenScrollView>
        {statement.isLocked && (
          <Notice
            tone="neutral"
            title="As submitted"
            message="Later changes to contracts or costs do not alter these figures."
          />
        )}
        {rows.map(
          ({ year, hours, uncoveredReason }) =>
            uncoveredReason && (
              <Notice
                key={`${year}/${uncoveredReason}`}
                tone="danger"
                title={`${formatUnits(hours, 'hour')} in ${year} without a rate`}
                message={UNCOVERED_MESSAGES[uncoveredReason]}
                action={{ label: 'Fix', onPress: () => openDetails(year) }}
              />
            ),
        )}
        {ratedRows.map((row) => (
          <Section
            key={row.year}
            title={row.displayName}
            summary={formatCostDates(row.calculation)}
          >
            <CalculationCard row={row} />
          </Section>
        ))}
        {method && (
          <AppText variant="secondary" tone="muted" align="center">
            Method: {METHOD_LABELS[method].title.toLowerCase()}. Model grant agreement, Articles
            6.2.A.1 and 20.1.
          </AppText>
        )}
        {!statement.isLocked && (
          <AppButton
            label="Contracts and costs"
            variant="outline"
            onPress={() => openDetails(lastRow.year)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

type Props = StaticScreenProps<StatementParams & { userId: string }>;

export function PersonnelCalculationScreen({ route: { params } }: Props) {
  return (
    <StatementLoader
      title={TITLE}
      params={params}
      renderScreen={(loaded) => <PersonnelCalculation {...loaded} userId={params.userId} />}
    />
  );
}
