import { listNonZeroLines } from '@consorta/domain/statementFigures';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import type { Schema } from '../../lib/apiContract';
import { FigureRow } from '../reports/FigureRow';
import { LineRow } from '../reports/LineRow';
import { formatSignedEuros } from '../reports/statementLabels';

type Props = {
  figures: Schema<'StatementFigures'>;
  header?: ReactNode;
  footer?: ReactNode;
};

/** The lines that an adjustment changes, and their total. */
export function AdjustmentFiguresCard({ figures, header, footer }: Props) {
  return (
    <ListCard>
      {header}
      {listNonZeroLines(figures).map((lineKey) => (
        <LineRow
          key={lineKey}
          figures={figures}
          lineKey={lineKey}
          formatAmount={formatSignedEuros}
        />
      ))}
      <FigureRow variant="total" title="Adjustment" value={formatSignedEuros(figures.totalEur)} />
      {footer}
    </ListCard>
  );
}
