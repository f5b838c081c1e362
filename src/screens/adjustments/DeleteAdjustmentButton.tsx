import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeleteAdjustment } from '../../hooks/adjustments';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { formatSignedEuros } from '../reports/statementLabels';

type Props = {
  adjustment: Schema<'CostAdjustment'>;
};

export function DeleteAdjustmentButton({ adjustment }: Props) {
  const deletion = useDeleteAdjustment(adjustment);
  const [isConfirming, setIsConfirming] = useState(false);
  const { figures, adjustedPeriodIndex } = adjustment;

  async function deleteAdjustment() {
    await deletion.mutateAsync();
    showSuccess('The adjustment was deleted');
  }

  return (
    <>
      <AppButton
        label="Delete"
        icon="trash"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Delete this adjustment?"
          message={`${formatSignedEuros(figures.totalEur)} for period ${adjustedPeriodIndex} will not be claimed, and its explanation and evidence are removed.`}
          confirmLabel="Delete adjustment"
          variant="danger"
          onConfirm={deleteAdjustment}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
