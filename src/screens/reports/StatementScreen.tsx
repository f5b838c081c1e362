import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { HeaderBadge } from '../../components/StatusBadge';
import { useProject } from '../../hooks/projects';
import { useStatement } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { ApiError } from '../../lib/apiError';
import { MarkReadyFooter } from './MarkReadyFooter';
import { ReturnFooter } from './ReturnFooter';
import { StatementFiguresCard } from './StatementFiguresCard';
import {
  describeStatement,
  describeUnapprovedItems,
  getPeriodName,
  getStatementStatus,
} from './statementLabels';
import { MissingRateNotice, StatusNotice } from './StatementNotices';
import { UnapprovedSection } from './UnapprovedSection';

const TITLE = 'Financial statement';

function PartnerDetails({ statement }: { statement: Schema<'FinancialStatement'> }) {
  const navigation = useNavigation();
  const { projectId, periodId, breakdown } = statement;
  return (
    <>
      <UnapprovedSection statement={statement} />
      <Section title="Records">
        <ListCard>
          <ListRow
            title="Cost items"
            subtitle={`${formatCount(breakdown.costItems.length, 'item')} in this statement`}
            leading={<IconTile icon="receipt" />}
            onPress={() => navigation.navigate('CostItems', { projectId, periodId })}
          />
        </ListCard>
      </Section>
    </>
  );
}

function CoordinatorDetails({ statement }: { statement: Schema<'StatementSummary'> }) {
  const unapprovedItems = describeUnapprovedItems([statement]);
  return (
    <>
      {unapprovedItems ? (
        <Notice
          tone="warning"
          title="Not approved, and not in the total"
          message={unapprovedItems}
        />
      ) : null}
      <Notice
        tone="neutral"
        icon="eye-off"
        title="You see totals only"
        message={`Pay, timesheets and receipts stay with ${statement.orgShortName}.`}
      />
    </>
  );
}

type Props = StaticScreenProps<{ projectId: string; periodId: string; orgId: string }>;

export function StatementScreen({ route: { params } }: Props) {
  const projectQuery = useProject(params.projectId);
  const statementQuery = useStatement(params);
  const project = projectQuery.data;
  const { data: statement, error } = statementQuery;

  if (error instanceof ApiError && error.code === 'NOT_IN_SUBMISSION') {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <ScreenScrollView>
          <EmptyState icon="lock-closed" title="No statement" message={error.message} />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (!project || !statement) {
    return <QueryFallbackScreen title={TITLE} queries={[projectQuery, statementQuery]} />;
  }

  const header = (
    <ScreenHeader title={TITLE} subtitle={describeStatement(project, statement)}>
      <HeaderSummary
        leadingLabel="Status"
        leading={<HeaderBadge status={getStatementStatus(statement)} />}
        amountLabel={statement.hasMissingRates ? 'Total costs, incomplete' : 'Total costs'}
        amount={formatEuros(statement.totalEur)}
      />
    </ScreenHeader>
  );
  const footer =
    statement.audience === 'partner' ? (
      <MarkReadyFooter statement={statement} isCoordinator={project.role === 'coordinator'} />
    ) : (
      <ReturnFooter statement={statement} />
    );

  return (
    <Screen header={header} footer={statement.isLocked ? undefined : footer}>
      <ScreenScrollView>
        <StatusNotice statement={statement} periodName={getPeriodName(project, params.periodId)} />
        {statement.hasMissingRates && <MissingRateNotice statement={statement} />}
        <StatementFiguresCard statement={statement} />
        {statement.audience === 'partner' ? (
          <PartnerDetails statement={statement} />
        ) : (
          <CoordinatorDetails statement={statement} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
