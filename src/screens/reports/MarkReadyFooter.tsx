import { formatEuros } from '@consorta/domain/numberFormat';
import { canMarkStatementReady } from '@consorta/domain/statementRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useMarkStatementReady } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { describeUnapprovedItems } from './statementLabels';

type Props = {
  statement: Schema<'FinancialStatement'>;
  isCoordinator: boolean;
};

function getHint({ status, checks }: Props['statement'], unapprovedItems: string) {
  const blockingCheck = checks.find(({ severity }) => severity === 'blocking');
  if (blockingCheck) {
    return { icon: 'lock-closed', text: `Fix this first: ${blockingCheck.title}` } as const;
  }
  if (status === 'ready') {
    return { icon: 'information-circle', text: 'Any change puts it back to draft' } as const;
  }
  return unapprovedItems
    ? ({ icon: 'warning', text: `${unapprovedItems} not yet approved` } as const)
    : undefined;
}

/** The actions on the organisation's own statement, while its period is open. */
export function MarkReadyFooter({ statement, isCoordinator }: Props) {
  const navigation = useNavigation();
  const markReady = useMarkStatementReady(statement);
  const [isConfirming, setIsConfirming] = useState(false);
  const { projectId, periodId, totalEur } = statement;
  const canMarkReady = canMarkStatementReady(statement.status);
  const unapprovedItems = describeUnapprovedItems([statement]);

  async function confirmReady() {
    await markReady.mutateAsync(totalEur);
    showSuccess('Statement marked ready');
  }

  return (
    <>
      <ScreenFooter hint={getHint(statement, unapprovedItems)}>
        <AppButton
          label="Add cost"
          icon="add"
          variant="outline"
          needsConnection
          onPress={() => navigation.navigate('EditCostItem', { projectId, periodId })}
        />
        {canMarkReady && (
          <AppButton
            label="Mark ready"
            isDisabled={statement.checkCounts.blocking > 0}
            needsConnection
            onPress={() => setIsConfirming(true)}
          />
        )}
        {!canMarkReady && isCoordinator && (
          <AppButton
            label="Period report"
            onPress={() =>
              navigation.navigate('PeriodReport', { projectId, periodId }, { pop: true })
            }
          />
        )}
      </ScreenFooter>
      {isConfirming && (
        <ConfirmationSheet
          title="Mark this statement ready?"
          message={`You confirm total costs of ${formatEuros(totalEur)} for the period report. A later change to hours, rates or costs puts the statement back to draft.`}
          confirmLabel="Mark ready"
          onConfirm={confirmReady}
          onClose={() => setIsConfirming(false)}
        >
          {unapprovedItems ? (
            <Notice
              tone="warning"
              title="Unapproved items are not in this total"
              message={`Still to approve: ${unapprovedItems}.`}
            />
          ) : null}
        </ConfirmationSheet>
      )}
    </>
  );
}
