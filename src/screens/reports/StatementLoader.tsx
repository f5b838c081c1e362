import type { ReactElement } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useProject } from '../../hooks/projects';
import { useStatement, type StatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { ApiError } from '../../lib/apiError';

const NO_STATEMENT_CODES = ['NOT_IN_SUBMISSION', 'ASSOCIATED_PARTNER'];

export interface LoadedStatement {
  project: Schema<'Project'>;
  statement: Schema<'StatementResponse'>;
}

type Props = {
  /** The header's title until the statement has loaded. */
  title: string;
  params: StatementParams;
  renderScreen(loaded: LoadedStatement): ReactElement;
};

/** The loading, error and "no statement" states of every screen that shows part of a statement. */
export function StatementLoader({ title, params, renderScreen }: Props) {
  const projectQuery = useProject(params.projectId);
  const statementQuery = useStatement(params);
  const project = projectQuery.data;
  const { data: statement, error } = statementQuery;

  if (error instanceof ApiError && NO_STATEMENT_CODES.includes(error.code)) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <ScreenScrollView>
          <EmptyState icon="document-text" title="No statement" message={error.message} />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (!project || !statement) {
    return <QueryFallbackScreen title={title} queries={[projectQuery, statementQuery]} />;
  }
  return renderScreen({ project, statement });
}
