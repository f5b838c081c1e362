import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { HeaderBadge } from '../../components/StatusBadge';
import { describeStatement, getStatementStatus } from './statementLabels';
import type { LoadedStatement } from './StatementLoader';

type Props = LoadedStatement & {
  title: string;
  statusLabel?: string;
  amountLabel: string;
  amount: string;
};

/** The statement's status, and the figure that the screen is about. */
export function StatementHeader(props: Props) {
  const { project, statement, title, statusLabel = 'Statement', amountLabel, amount } = props;
  return (
    <ScreenHeader title={title} subtitle={describeStatement(project, statement)}>
      <HeaderSummary
        leadingLabel={statusLabel}
        leading={<HeaderBadge status={getStatementStatus(statement)} />}
        amountLabel={amountLabel}
        amount={amount}
      />
    </ScreenHeader>
  );
}
