import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { StatusBadge } from '../../components/StatusBadge';
import { usePeriodReport } from '../../hooks/periodReports';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { DueDeliverablesSection } from './DueDeliverablesSection';
import { FigureRow } from './FigureRow';
import { PeriodReportHeader } from './PeriodReportHeader';
import { PortalNotice } from './PortalNotice';
import { describeUnapprovedItems, getStatementStatus } from './statementLabels';
import { SubmitPeriodFooter } from './SubmitPeriodFooter';

function PartnerStatementRow({ statement }: { statement: Schema<'StatementSummary'> }) {
  const navigation = useNavigation();
  const { projectId, periodId, orgId, orgShortName } = statement;
  const status = getStatementStatus(statement);
  return (
    <ListRow
      title={orgShortName}
      subtitle={statement.hasMissingRates ? 'Rates missing' : undefined}
      detail={<StatusBadge status={status} isInline />}
      value={formatEuros(statement.totalEur)}
      leading={<Monogram name={orgShortName} />}
      statusLabel={status.label}
      onPress={() => navigation.navigate('Statement', { projectId, periodId, orgId })}
    />
  );
}

function PartnersSection({ report }: { report: Schema<'PeriodReport'> }) {
  const { statements, submission } = report;
  const readyCount = statements.filter(
    ({ status, isExcluded }) => status === 'ready' && !isExcluded,
  ).length;
  const summary = `${readyCount} of ${statements.length} ${submission ? 'included' : 'ready'}`;

  return (
    <Section title="Partners" summary={summary}>
      <ListCard>
        {statements.map((statement) => (
          <PartnerStatementRow key={statement.orgId} statement={statement} />
        ))}
        {!submission && (
          <FigureRow
            variant="total"
            title="Ready total"
            value={formatEuros(report.readyTotalEur)}
            detail={{ title: 'Expected total', value: formatEuros(report.totalEur) }}
            isInset
          />
        )}
      </ListCard>
    </Section>
  );
}

type Props = StaticScreenProps<{ projectId: string; periodId: string }>;

export function PeriodReportScreen({ route: { params } }: Props) {
  const projectQuery = useProject(params.projectId);
  const reportQuery = usePeriodReport(params.periodId);
  const project = projectQuery.data;
  const report = reportQuery.data;
  if (!project || !report) {
    return <QueryFallbackScreen title="Period report" queries={[projectQuery, reportQuery]} />;
  }

  const { period, submission } = report;
  const unapprovedItems = describeUnapprovedItems(report.statements);
  return (
    <Screen
      header={<PeriodReportHeader acronym={project.acronym} report={report} />}
      footer={
        period.status !== 'submitted' && <SubmitPeriodFooter project={project} report={report} />
      }
    >
      <ScreenScrollView>
        {submission && (
          <Notice
            tone="neutral"
            title={`Period ${period.index} is locked`}
            message={`Submitted by ${submission.submittedByName} on ${formatCalendarDate(submission.submittedAt)}.`}
          />
        )}
        <PartnersSection report={report} />
        {unapprovedItems ? (
          <Notice
            tone="warning"
            title="Not approved, and not in the totals"
            message={unapprovedItems}
          />
        ) : null}
        <DueDeliverablesSection report={report} />
        <PortalNotice />
      </ScreenScrollView>
    </Screen>
  );
}
