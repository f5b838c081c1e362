import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback. While `isAvailable` is false, it turns every connection away. */
export async function startSmtpSink() {
  const emails: { to: string; subject: string }[] = [];
  const listSubjects = (address: string) =>
    emails.filter(({ to }) => to === address).map(({ subject }) => subject);

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) =>
      callback(sink.isAvailable ? null : new Error('Service unavailable')),
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        const [, subject = ''] = /^Subject: (.*)$/m.exec(message) ?? [];
        emails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject })));
        callback();
      }, callback);
    },
  });
  // A killed server process resets its connections.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const sink = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    isAvailable: true,
    listSubjects,
    getSignInCode: (address: string) =>
      listSubjects(address)
        .flatMap((subject) => /^\d{8}/.exec(subject) ?? [])
        .at(-1),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return sink;
}

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;
