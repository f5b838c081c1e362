import { formatEuros } from '@consorta/domain/numberFormat';
import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { createArchiveRequest, createStatementRequest } from '../../hooks/documents';
import { StatementHeader } from '../reports/StatementHeader';
import { StatementLoader, type LoadedStatement } from '../reports/StatementLoader';
import { CopyableFigureRow, CopyableFigures } from './CopyableFigures';
import { DocumentRow } from './DocumentRow';
import { ExportSection } from './ExportSection';
import { listItemFigures, listStatementGroups } from './portalFigures';

const TITLE = 'Documents';

function StatementDocuments({ project, statement }: LoadedStatement) {
  const itemFigures = listItemFigures(statement);
  const header = (
    <StatementHeader
      project={project}
      statement={statement}
      title={TITLE}
      amountLabel={statement.hasMissingRates ? 'Total costs, incomplete' : 'Total costs'}
      amount={formatEuros(statement.totalEur)}
    />
  );
  const listHeader = (
    <>
      <ExportSection
        isDraft={!statement.isLocked}
        createRequest={(format) => createStatementRequest(project, statement, format)}
      >
        {statement.audience === 'partner' && (
          <DocumentRow
            icon="archive"
            title="Audit archive"
            subtitle="ZIP · ledger, declarations, receipts and history. Contains pay."
            request={createArchiveRequest(project, statement)}
          />
        )}
      </ExportSection>
      <CopyableFigures groups={listStatementGroups(statement)} />
      {itemFigures.length > 0 && <Section title="Items to explain" />}
    </>
  );

  return (
    <Screen header={header}>
      <ScreenList
        items={itemFigures}
        getKey={({ key }) => key}
        renderItem={(figure) => <CopyableFigureRow figure={figure} />}
        header={listHeader}
      />
    </Screen>
  );
}

type Props = StaticScreenProps<{ projectId: string; periodId: string; orgId: string }>;

export function StatementDocumentsScreen({ route: { params } }: Props) {
  const { projectId, periodId, orgId } = params;
  return (
    <StatementLoader
      title={TITLE}
      params={{ projectId, periodId, orgId }}
      renderScreen={(loaded) => <StatementDocuments {...loaded} />}
    />
  );
}
