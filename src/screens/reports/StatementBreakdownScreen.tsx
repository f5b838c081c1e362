import { COST_CATEGORIES } from '@consorta/domain/costItemRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { HeaderBadge } from '../../components/StatusBadge';
import { useProject } from '../../hooks/projects';
import { useStatement } from '../../hooks/statements';
import { CategoryBreakdown } from './CategoryBreakdown';
import { IndirectBreakdown } from './IndirectBreakdown';
import { describeStatement, getStatementStatus } from './statementLabels';
import { getLineAmount, LINE_KEYS, STATEMENT_LINES } from './statementLines';

type Props = StaticScreenProps<{
  projectId: string;
  periodId: string;
  orgId: string;
  line: string;
}>;

export function StatementBreakdownScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  const { projectId, periodId } = params;
  const projectQuery = useProject(projectId);
  const statementQuery = useStatement(params);
  const project = projectQuery.data;
  const statement = statementQuery.data;
  const lineKey = LINE_KEYS.find((key) => key === params.line) ?? 'personnel';
  const { code, title } = STATEMENT_LINES[lineKey];
  if (!project || !statement) {
    return <QueryFallbackScreen title={title} queries={[projectQuery, statementQuery]} />;
  }

  const header = (
    <ScreenHeader title={title} subtitle={describeStatement(project, statement)}>
      <HeaderSummary
        leadingLabel="Statement"
        leading={<HeaderBadge status={getStatementStatus(statement)} />}
        amountLabel={`Line ${code}`}
        amount={formatEuros(getLineAmount(statement, lineKey))}
      />
    </ScreenHeader>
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
