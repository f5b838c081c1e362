import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
}

/** Accepts every email on loopback, and appends it to `mailboxPath` as one line of JSON. */
export async function startSmtpSink(
  port: number,
  mailboxPath: string,
  onEmail?: (email: ReceivedEmail) => void,
): Promise<SMTPServer> {
  await mkdir(path.dirname(mailboxPath), { recursive: true });
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      async function storeEmail() {
        const { subject = '', text = '' } = await simpleParser(stream);
        const email = { to: envelope.rcptTo[0]?.address ?? '', subject, text };
        await appendFile(mailboxPath, `${JSON.stringify(email)}\n`);
        onEmail?.(email);
      }
      storeEmail().then(() => callback(), callback);
    },
  });
  await once(sink.listen(port, '127.0.0.1'), 'listening');
  return sink;
}

export async function readEmails(mailboxPath: string, address: string): Promise<ReceivedEmail[]> {
  // The last element is empty, or a line that is still being written.
  const lines = (await readFile(mailboxPath, 'utf8')).split('\n').slice(0, -1);
  return lines.map((line): ReceivedEmail => JSON.parse(line)).filter(({ to }) => to === address);
}

export async function readSignInCode(mailboxPath: string, address: string): Promise<string> {
  const emails = await readEmails(mailboxPath, address);
  const code = emails.flatMap(({ subject }) => /^\d{8}/.exec(subject) ?? []).at(-1);
  if (!code) {
    throw new Error(`No sign-in code was received: address=${address}`);
  }
  return code;
}
