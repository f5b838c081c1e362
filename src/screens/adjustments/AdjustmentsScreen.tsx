import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAdjustments } from '../../hooks/adjustments';
import { getStatementParams, type StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { StatementHeader } from '../reports/StatementHeader';
import { formatSignedEuros } from '../reports/statementLabels';
import { StatementLoader, type LoadedStatement } from '../reports/StatementLoader';
import { AdjustmentCard, ProposalCard } from './AdjustmentCards';
import { AdjustmentFiguresCard } from './AdjustmentFiguresCard';

const TITLE = 'Adjustments';

type StatementProps = { statement: Schema<'FinancialStatement'> };

function AdjustmentList(props: StatementProps & Schema<'CostAdjustmentList'>) {
  const { isLocked } = props.statement;
  return (
    <ScreenList
      layout="cards"
      items={[...props.proposals, ...props.items]}
      getKey={(item) => ('id' in item ? item.id : item.adjustedPeriodId)}
      renderItem={(item) =>
        'id' in item ? (
          <AdjustmentCard adjustment={item} isLocked={isLocked} />
        ) : (
          <ProposalCard params={getStatementParams(props.statement)} proposal={item} />
        )
      }
      header={isLocked && <Notice tone="neutral" title="Submitted with this period, and final" />}
      emptyState={
        <EmptyState
          icon="swap-vertical"
          title="No adjustments"
          message="An adjustment claims a late cost or corrects an error of a submitted period. Consorta proposes one when that period’s rates change, or when you were left out of it."
        />
      }
    />
  );
}

function OpenAdjustmentList({ statement }: StatementProps) {
  const query = useAdjustments(statement.periodId);
  return query.data ? (
    <AdjustmentList statement={statement} {...query.data} />
  ) : (
    <QueryFallback queries={[query]} />
  );
}

function AddAdjustmentFooter({ project, statement: { projectId, periodId } }: LoadedStatement) {
  const navigation = useNavigation();
  if (!project.periods.some(({ status }) => status === 'submitted')) {
    const text = 'No period is submitted, so correct costs in their own period';
    return <ScreenFooter hint={{ icon: 'information-circle', text }} />;
  }
  return (
    <ScreenFooter>
      <AppButton
        label="Add adjustment"
        icon="add"
        variant="outline"
        needsConnection
        onPress={() => navigation.navigate('EditAdjustment', { projectId, periodId })}
      />
    </ScreenFooter>
  );
}

function AdjustmentsView({ project, statement }: LoadedStatement) {
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={TITLE}
      amountLabel="In this statement"
      amount={formatSignedEuros(statement.adjustmentFigures.totalEur)}
    />
  );

  if (statement.audience === 'coordinator') {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <AdjustmentFiguresCard figures={statement.adjustmentFigures} />
          <Notice
            tone="neutral"
            icon="eye-off"
            title="You see totals only"
            message={`Explanations and evidence stay with ${statement.orgShortName}.`}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return statement.isLocked ? (
    <Screen header={header}>
      <AdjustmentList
        statement={statement}
        items={statement.breakdown.adjustments}
        proposals={[]}
      />
    </Screen>
  ) : (
    <Screen
      header={header}
      footer={<AddAdjustmentFooter project={project} statement={statement} />}
    >
      <OpenAdjustmentList statement={statement} />
    </Screen>
  );
}

export function AdjustmentsScreen({ route }: StaticScreenProps<StatementParams>) {
  return (
    <StatementLoader
      title={TITLE}
      params={route.params}
      renderScreen={(loaded) => <AdjustmentsView {...loaded} />}
    />
  );
}
