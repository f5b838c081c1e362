import { COST_CATEGORIES } from '@consorta/domain/costItemRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import { STATEMENT_LINE_KEYS, type StatementLineKey } from '@consorta/domain/statementFigures';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import type { StatementParams } from '../../hooks/statements';
import { CategoryBreakdown } from './CategoryBreakdown';
import { IndirectBreakdown } from './IndirectBreakdown';
import { StatementHeader } from './StatementHeader';
import { getLineAmount, STATEMENT_LINES } from './statementLines';
import { StatementLoader, type LoadedStatement } from './StatementLoader';

function LineBreakdown({
  project,
  statement,
  lineKey,
}: LoadedStatement & { lineKey: StatementLineKey }) {
  const navigation = useNavigation();
  const { projectId, periodId } = statement;
  const { code, title } = STATEMENT_LINES[lineKey];
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={title}
      amountLabel={`Line ${code}`}
      amount={formatEuros(getLineAmount(statement, lineKey))}
    />
  );
  if (statement.audience === 'coordinator') {
    const message = `The details stay with ${statement.orgShortName}.`;
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <EmptyState icon="eye-off" title="You see totals only" message={message} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const category = COST_CATEGORIES.find((key) => key === lineKey);
  const footer = category && !statement.isLocked && (
    <ScreenFooter>
      <AppButton
        label="Add cost"
        icon="add"
        needsConnection
        onPress={() => navigation.navigate('EditCostItem', { projectId, periodId, category })}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      {lineKey === 'indirect' ? (
        <IndirectBreakdown statement={statement} />
      ) : (
        <CategoryBreakdown statement={statement} category={lineKey} />
      )}
    </Screen>
  );
}

type Props = StaticScreenProps<StatementParams & { line: string }>;

export function StatementBreakdownScreen({ route: { params } }: Props) {
  const lineKey = STATEMENT_LINE_KEYS.find((key) => key === params.line) ?? 'personnel';
  return (
    <StatementLoader
      title={STATEMENT_LINES[lineKey].title}
      params={params}
      renderScreen={(loaded) => <LineBreakdown {...loaded} lineKey={lineKey} />}
    />
  );
}
