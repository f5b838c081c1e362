import type { DateOrder } from '@consorta/domain/importRules';
import { formatCount } from '@consorta/domain/numberFormat';
import { Notice } from '../../components/Notice';
import type { Schema } from '../../lib/apiContract';
import { countChanges } from './importTexts';

type Props = {
  preview: Schema<'ImportPreview'>;
  dateOrder: DateOrder | undefined;
  onResetDateOrder(): void;
};

export function PreviewNotices({ preview, dateOrder, onResetDateOrder }: Props) {
  const { problems, summary, warning } = preview;
  const hasProblems = problems.rowCount > 0;
  return (
    <>
      {hasProblems && (
        <Notice
          tone="danger"
          title={`${formatCount(problems.rowCount, 'row needs', 'rows need')} fixing`}
          message="Correct the file and choose it again. Nothing is imported until then."
        />
      )}
      {!hasProblems && countChanges(summary) === 0 && summary.unchangedCount > 0 && (
        <Notice tone="success" title="Everything in this file is already in Consorta" />
      )}
      {warning !== null && (
        <Notice tone="warning" title="Check what is replaced" message={warning} />
      )}
      {dateOrder && (
        <Notice
          tone="info"
          icon="calendar"
          title={`Dates are read ${dateOrder === 'dayFirst' ? 'day' : 'month'} first`}
          action={{ label: 'Change', onPress: onResetDateOrder }}
        />
      )}
    </>
  );
}
