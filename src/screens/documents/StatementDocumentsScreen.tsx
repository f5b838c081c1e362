import { formatEuros } from '@consorta/domain/numberFormat';
import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { createArchiveRequest, createStatementRequest } from '../../hooks/documents';
import type { StatementParams } from '../../hooks/statements';
import { StatementHeader } from '../reports/StatementHeader';
import { StatementLoader, type LoadedStatement } from '../reports/StatementLoader';
import { CopyableFigureRow, CopyableFigures } from './CopyableFigures';
import { DocumentRow } from './DocumentRow';
import { ExportSection } from './ExportSection';
import { listItemFigures, listStatementGroups } from './portalFigures';

const TITLE = 'Documents';

function StatementDocuments({ project, statement }: LoadedStatement) {
  const { isSuperseded } = statement;
  // The portal must not get the figures of a superseded version.
  const itemFigures = isSuperseded ? [] : listItemFigures(statement);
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
        isSuperseded={isSuperseded}
        createRequest={(format) => createStatementRequest(project, statement, format)}
      >
        {statement.audience === 'partner' && (
          <DocumentRow
            icon="archive"
            title="Audit archive"
            subtitle={`ZIP, with pay · ledger, ${isSuperseded ? '' : 'declarations, '}receipts and history`}
            request={createArchiveRequest(project, statement)}
          />
        )}
      </ExportSection>
      {!isSuperseded && <CopyableFigures groups={listStatementGroups(statement)} />}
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

export function StatementDocumentsScreen({ route }: StaticScreenProps<StatementParams>) {
  return (
    <StatementLoader
      title={TITLE}
      params={route.params}
      renderScreen={(loaded) => <StatementDocuments {...loaded} />}
    />
  );
}
