import { calculateEurValue } from '@consorta/domain/currency';
import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { formatCalendarDate } from '../../calendar';
import { groupBy } from '../../groupBy';
import { failOnItems } from './failedCheck';
import type { Payment } from './queries';
import type { Finding } from './schemas';

function formatTotal(payments: readonly Payment[]): string {
  return formatEuros(Fraction.sum(payments.map(calculateEurValue)));
}

function toFinding(payment: Payment): Finding {
  const { recordId, displayName, description, date } = payment;
  return {
    title: description,
    detail: `${formatTotal([payment])} · ${formatCalendarDate(date)} · ${displayName ?? 'Cost item'}`,
    target:
      payment.filedBy === null
        ? { type: 'costItem', costItemId: recordId }
        : { type: 'expenseReport', reportId: recordId },
  };
}

/** Colleagues who travel together pay the same prices, so their expenses are not duplicates. */
function listDuplicateGroups(payments: readonly Payment[]): Payment[][] {
  const groups = groupBy(payments, (item) => `${item.date}/${item.amount}/${item.currency}`);
  return [...groups.values()]
    .flatMap((group) =>
      group.some(({ filedBy }) => filedBy === null)
        ? [group]
        : [...groupBy(group, ({ filedBy }) => filedBy).values()],
    )
    .filter((group) => group.length > 1);
}

export function checkMissingReceipts(allPayments: readonly Payment[]) {
  const payments = allPayments.filter((payment) => payment.isEvidenceMissing);
  return failOnItems('missingReceipts', payments, () => ({
    title: `${formatCount(payments.length, 'cost has', 'costs have')} no receipt`,
    summary: `${formatTotal(payments)} without evidence`,
    findings: payments.map(toFinding),
  }));
}

export function checkDuplicates(payments: readonly Payment[]) {
  const groups = listDuplicateGroups(payments);
  return failOnItems('likelyDuplicates', groups, () => {
    const repetitions = groups.flatMap((group) => group.slice(1));
    return {
      title: `${formatCount(repetitions.length, 'cost')} may be claimed twice`,
      summary: `${formatTotal(repetitions)} with the same date and amount`,
      findings: groups.flat().map(toFinding),
    };
  });
}
