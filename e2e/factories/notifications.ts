import { readEmails } from '../../dev/stack/smtpSink';
import { getTestEnvironment } from '../support/environment';
import { setUpSubmittedMonth } from './approvals';

/** The first deep link, without its scheme, in the latest email to `address` that has one. */
export async function findEmailedLink(address: string): Promise<string | undefined> {
  const emails = await readEmails(getTestEnvironment().backend.mailboxPath, address);
  return emails.flatMap(({ text }) => /(?<=consorta:\/\/)\S+/.exec(text) ?? []).at(-1);
}

/** Jonas Weber's March 2025 was returned, so he is late with it. */
export async function setUpReturnedMonth() {
  const scenario = await setUpSubmittedMonth();
  const { projectId, userId, monthKey, version } = scenario.timesheet;
  const timesheet = await scenario.administrator.sendApiRequest(
    'post',
    '/projects/{projectId}/timesheets/{userId}/{month}/return',
    {
      path: { projectId, userId, month: monthKey },
      body: { version, comment: 'You were on leave on 4 March.' },
    },
  );
  return { ...scenario, timesheet };
}
