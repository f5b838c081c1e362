import { COST_CATEGORIES } from '@consorta/domain/costItemRules';
import { formatEuros } from '@consorta/domain/numberFormat';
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
import { getLineAmount, ROW_KEYS, STATEMENT_LINES, type RowKey } from './statementLines';
import { StatementLoader, type LoadedStatement } from './StatementLoader';

function LineBreakdown({ project, statement, rowKey }: LoadedStatement & { rowKey: RowKey }) {
  const navigation = useNavigation();
  const { projectId, periodId } = statement;
  const { code, title } = STATEMENT_LINES[rowKey];
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={title}
      amountLabel={`Line ${code}`}
      amount={formatEuros(getLineAmount(statement, rowKey))}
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

  // Undefined for `other`, so that the form asks for one of its two categories.
  const category = COST_CATEGORIES.find((key) => key === rowKey);
  const hasCostItems = rowKey !== 'personnel' && rowKey !== 'indirect';
  const footer = hasCostItems && !statement.isLocked && (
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
      {rowKey === 'indirect' ? (
        <IndirectBreakdown statement={statement} />
      ) : (
        <CategoryBreakdown statement={statement} rowKey={rowKey} />
      )}
    </Screen>
  );
}

type Props = StaticScreenProps<StatementParams & { line: string }>;

export function StatementBreakdownScreen({ route: { params } }: Props) {
  const rowKey = ROW_KEYS.find((key) => key === params.line) ?? 'personnel';
  return (
    <StatementLoader
      title={STATEMENT_LINES[rowKey].title}
      params={params}
      renderScreen={(loaded) => <LineBreakdown {...loaded} rowKey={rowKey} />}
    />
  );
}
