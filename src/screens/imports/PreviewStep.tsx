import type { DateOrder } from '@consorta/domain/importRules';
import { formatCount } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { HeaderBadge } from '../../components/StatusBadge';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';
import type { Spreadsheet } from '../../lib/spreadsheetUpload';
import { FileCard } from './FileCard';
import { ImportSummary } from './ImportSummary';
import { countChanges } from './importTexts';
import { PreviewList } from './PreviewList';
import { PreviewNotices } from './PreviewNotices';
import { TAB_APPEARANCES } from './previewTabs';
import type { StepProps } from './stepProps';

type Preview = Schema<'ImportPreview'>;

type Props = StepProps & {
  file: Spreadsheet;
  preview: Preview;
  dateOrder: DateOrder | undefined;
  onResetDateOrder(): void;
  onConfirm(previewHash: string): Promise<void>;
};

function getPreviewStatus({ problems, summary }: Preview): StatusAppearance {
  if (problems.rowCount > 0) {
    return TAB_APPEARANCES.problems;
  }
  return countChanges(summary) > 0
    ? STATUSES.ready
    : { ...TAB_APPEARANCES.unchanged, label: 'No changes' };
}

function getTotalLabel({ problems, summary }: Preview): string {
  if (problems.rowCount > 0) {
    return 'Total of readable rows';
  }
  return summary.personCount > 1 ? `Total, ${summary.personCount} people` : 'Total';
}

export function PreviewStep(props: Props) {
  const { target, texts, subtitle, fileChoice, file, preview, onConfirm } = props;
  // A copy, so that a refresh cannot change what the open sheet asks the user to confirm.
  const [confirmedPreview, setConfirmedPreview] = useState<Preview>();
  const status = getPreviewStatus(preview);
  const { summary } = preview;

  const header = (
    <ScreenHeader title={texts.title} subtitle={subtitle}>
      <HeaderSummary
        leadingLabel="Preview"
        leading={<HeaderBadge status={status} />}
        amountLabel={getTotalLabel(preview)}
        amount={texts.formatValue(summary.total)}
      />
    </ScreenHeader>
  );
  const footer = (
    <ScreenFooter errorMessage={fileChoice.errorMessage}>
      <AppButton label="Change file" variant="outline" onPress={fileChoice.run} />
      <AppButton
        label="Import"
        needsConnection
        isDisabled={status !== STATUSES.ready}
        onPress={() => setConfirmedPreview(preview)}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <PreviewList
        target={target}
        texts={texts}
        preview={preview}
        header={
          <>
            <FileCard file={file} subtitle={`Columns: ${preview.columns.join(', ')}`} />
            <PreviewNotices {...props} />
          </>
        }
      />
      {confirmedPreview && (
        <ConfirmationSheet
          title={`Import ${formatCount(countChanges(confirmedPreview.summary), texts.unit)}?`}
          message={texts.consequence}
          confirmLabel="Import"
          onConfirm={() => onConfirm(confirmedPreview.previewHash)}
          onClose={() => setConfirmedPreview(undefined)}
        >
          <ImportSummary
            result={confirmedPreview.summary}
            unit={texts.unit}
            skippedRowCount={confirmedPreview.skippedRows.rowCount}
          />
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
