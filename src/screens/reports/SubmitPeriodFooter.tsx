import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { findEarlierOpenPeriod } from '@consorta/domain/statementRules';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useSubmitPeriod } from '../../hooks/periodReports';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, getToday } from '../../lib/calendar';
import { showSuccess } from '../../store/snackbarStore';
import { PortalNotice } from './PortalNotice';
import { describeUnapprovedItems } from './statementLabels';

type Props = {
  project: Schema<'Project'>;
  report: Schema<'PeriodReport'>;
};

function listUnreadyStatements({ statements }: Props['report']) {
  return statements.filter(({ status }) => status !== 'ready');
}

function SubmitSheet({ report, onClose }: Pick<Props, 'report'> & { onClose(): void }) {
  const { period, readyTotalEur } = report;
  const submitPeriod = useSubmitPeriod(period.id);
  const excludedStatements = listUnreadyStatements(report);
  const excludedNames = excludedStatements.map(({ orgShortName }) => orgShortName).join(', ');
  const unapprovedItems = describeUnapprovedItems(report.statements);

  async function confirmSubmit() {
    const excludedOrgIds = excludedStatements.map(({ orgId }) => orgId);
    await submitPeriod.mutateAsync({ expectedTotalEur: readyTotalEur, excludedOrgIds });
    showSuccess(`Period ${period.index} submitted`);
  }

  return (
    <ConfirmationSheet
      title={`Submit period ${period.index}?`}
      message={`This records a total of ${formatEuros(readyTotalEur)} and locks the period’s timesheets, expenses, costs and statements for every partner.`}
      confirmLabel="Submit and lock"
      onConfirm={confirmSubmit}
      onClose={onClose}
    >
      {getToday() <= period.endDate && (
        <Notice
          tone="warning"
          title={`The period runs until ${formatCalendarDate(period.endDate)}`}
          message="Nobody can record hours or costs for its remaining days."
        />
      )}
      {excludedStatements.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(excludedStatements.length, 'partner')} will be left out`}
          message={`Not ready, and counted as zero: ${excludedNames}.`}
        />
      )}
      {unapprovedItems ? (
        <Notice
          tone="warning"
          title="Unapproved items will be locked"
          message={`${unapprovedItems} will not be in the report.`}
        />
      ) : null}
      <PortalNotice />
    </ConfirmationSheet>
  );
}

function getHint(earlierPeriodIndex: number | undefined, unreadyCount: number) {
  if (earlierPeriodIndex !== undefined) {
    return { icon: 'lock-closed', text: `Submit period ${earlierPeriodIndex} first` } as const;
  }
  const text = `${formatCount(unreadyCount, 'statement is', 'statements are')} not ready yet`;
  return unreadyCount > 0 ? ({ icon: 'warning', text } as const) : undefined;
}

export function SubmitPeriodFooter({ project, report }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const earlierPeriod = findEarlierOpenPeriod(project.periods, report.period.index);

  return (
    <>
      <ScreenFooter hint={getHint(earlierPeriod?.index, listUnreadyStatements(report).length)}>
        <AppButton
          label="Submit period report"
          isDisabled={earlierPeriod !== undefined}
          needsConnection
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {isConfirming && <SubmitSheet report={report} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
