import { canReturnStatement } from '@consorta/domain/statementRules';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { CommentSheet } from '../../components/sheets/CommentSheet';
import { useReturnStatement } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';

type Props = {
  statement: Schema<'StatementSummary'>;
};

/** The coordinator's action on another partner's statement, while its period is open. */
export function ReturnFooter({ statement }: Props) {
  const returnStatement = useReturnStatement(statement);
  const [isReturning, setIsReturning] = useState(false);
  const { status, orgShortName } = statement;

  async function submitComment(comment: string) {
    await returnStatement.mutateAsync(comment);
    showSuccess(`Statement returned to ${orgShortName}`);
  }

  return (
    <>
      {canReturnStatement(status) ? (
        <ScreenFooter>
          <AppButton
            label="Return statement"
            icon="arrow-undo"
            variant="outline"
            needsConnection
            onPress={() => setIsReturning(true)}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter
          hint={{ icon: 'time', text: `Waiting for ${orgShortName} to mark it ready` }}
        />
      )}
      {isReturning && (
        <CommentSheet
          title="Return this statement?"
          message={`The administrators of ${orgShortName} get your comment by email, and must mark the statement ready again.`}
          submitLabel="Return statement"
          onSubmit={submitComment}
          onClose={() => setIsReturning(false)}
        />
      )}
    </>
  );
}
