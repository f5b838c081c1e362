import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { createPeriodReportRequest } from '../../hooks/documents';
import { usePeriodReport } from '../../hooks/periodReports';
import { useProject } from '../../hooks/projects';
import { getStatementParams, type StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { CopyableFigures } from './CopyableFigures';
import { ExportSection } from './ExportSection';
import { listReportGroups } from './portalFigures';

const TITLE = 'Documents';

function PartnerRow({ statement }: { statement: Schema<'StatementSummary'> }) {
  const navigation = useNavigation();
  const { orgShortName } = statement;
  return (
    <ListRow
      title={orgShortName}
      subtitle={formatEuros(statement.totalEur)}
      leading={<Monogram name={orgShortName} />}
      onPress={() => navigation.navigate('StatementDocuments', getStatementParams(statement))}
    />
  );
}

type Props = StaticScreenProps<Omit<StatementParams, 'orgId'>>;

export function ReportDocumentsScreen({ route: { params } }: Props) {
  const projectQuery = useProject(params.projectId);
  const reportQuery = usePeriodReport(params.periodId, params.submission);
  const project = projectQuery.data;
  const report = reportQuery.data;
  if (!project || !report) {
    return <QueryFallbackScreen title={TITLE} queries={[projectQuery, reportQuery]} />;
  }

  const { period, statements, submission } = report;
  const isSuperseded = Boolean(submission?.reopening);
  const versionText = isSuperseded ? ` · Version ${submission?.number}` : '';
  const subtitle = `${project.acronym} · Period ${period.index} report${versionText}`;
  const listHeader = (
    <>
      <ExportSection
        isDraft={!submission}
        isSuperseded={isSuperseded}
        createRequest={(format) => createPeriodReportRequest(project, report, format)}
      />
      {!isSuperseded && <CopyableFigures groups={listReportGroups(report)} />}
      {statements.length > 0 && <Section title="Each partner’s statement" />}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={subtitle} />}>
      <ScreenList
        items={statements}
        getKey={({ orgId }) => orgId}
        renderItem={(statement) => <PartnerRow statement={statement} />}
        header={listHeader}
      />
    </Screen>
  );
}
