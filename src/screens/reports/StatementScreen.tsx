import { formatEuros } from '@consorta/domain/numberFormat';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { getStatementParams, type StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { ProposalNotices } from '../adjustments/ProposalNotices';
import { DocumentsLink } from '../documents/DocumentsLink';
import { HistoryRow } from '../history/HistoryRow';
import { ChecksCard } from './ChecksCard';
import { MarkReadyFooter } from './MarkReadyFooter';
import { PersonMonthsSection } from './PersonMonthsSection';
import { RecordsSection } from './RecordsSection';
import { ReturnFooter } from './ReturnFooter';
import { StatementFiguresCard } from './StatementFiguresCard';
import { StatementHeader } from './StatementHeader';
import { describeUnapprovedItems, getPeriodName } from './statementLabels';
import { StatementLoader, type LoadedStatement } from './StatementLoader';
import { StatusNotice } from './StatusNotice';
import { ReopeningNotice, SubmissionsSection } from './SubmissionsSection';
import { UnapprovedSection } from './UnapprovedSection';

const TITLE = 'Financial statement';

type PartnerProps = {
  statement: Schema<'FinancialStatement'>;
  hasEarlierPeriod: boolean;
};

function PartnerNotices({ statement, hasEarlierPeriod }: PartnerProps) {
  const { submissions, submissionNumber, isLocked } = statement;
  const submission = isLocked
    ? submissions.find(({ number }) => number === submissionNumber)
    : submissions.at(-1);
  return (
    <>
      <ReopeningNotice submission={submission} />
      {hasEarlierPeriod && !isLocked && <ProposalNotices params={getStatementParams(statement)} />}
    </>
  );
}

function PartnerDetails({ statement, hasEarlierPeriod }: PartnerProps) {
  const navigation = useNavigation();
  const openSubmission = (submission: string) =>
    navigation.dispatch(
      StackActions.push('Statement', { ...getStatementParams(statement), submission }),
    );
  return (
    <>
      <PersonMonthsSection {...statement} />
      <RecordsSection statement={statement} hasEarlierPeriod={hasEarlierPeriod} />
      {!statement.isSuperseded && (
        <SubmissionsSection submissions={statement.submissions} onOpen={openSubmission} />
      )}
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
      <PersonMonthsSection {...statement} />
      <Notice
        tone="neutral"
        icon="eye-off"
        title="You see totals only"
        message={`Pay, timesheets and receipts stay with ${statement.orgShortName}.`}
      />
    </>
  );
}

function StatementView({ project, statement }: LoadedStatement) {
  const hasEarlierPeriod = project.periods[0]?.id !== statement.periodId;
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={TITLE}
      statusLabel="Status"
      amountLabel={statement.hasMissingRates ? 'Total costs, incomplete' : 'Total costs'}
      amount={formatEuros(statement.totalEur)}
    />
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
        <StatusNotice
          statement={statement}
          periodName={getPeriodName(project, statement.periodId)}
        />
        {statement.audience === 'partner' && (
          <PartnerNotices statement={statement} hasEarlierPeriod={hasEarlierPeriod} />
        )}
        <StatementFiguresCard statement={statement} />
        {!statement.isExcluded && <ChecksCard statement={statement} />}
        {statement.audience === 'partner' && <UnapprovedSection statement={statement} />}
        <DocumentsLink {...getStatementParams(statement)} />
        {statement.audience === 'partner' ? (
          <PartnerDetails statement={statement} hasEarlierPeriod={hasEarlierPeriod} />
        ) : (
          <CoordinatorDetails statement={statement} />
        )}
        <HistoryRow record={{ recordType: 'statement', ...statement }} />
      </ScreenScrollView>
    </Screen>
  );
}

export function StatementScreen({ route }: StaticScreenProps<StatementParams>) {
  return (
    <StatementLoader
      title={TITLE}
      params={route.params}
      renderScreen={(loaded) => <StatementView {...loaded} />}
    />
  );
}
