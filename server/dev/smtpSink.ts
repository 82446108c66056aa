import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface EmailedCode {
  to: string;
  code: string;
}

export interface SmtpSink {
  url: string;
  /** The last code sent to `to`, or to anyone when it is omitted. */
  findLatestCode(to?: string): EmailedCode | undefined;
  close(): Promise<void>;
}

/** An SMTP server on an ephemeral loopback port that keeps sign-in codes and delivers nothing. */
export async function startSmtpSink(
  onCode?: (emailedCode: EmailedCode) => void,
): Promise<SmtpSink> {
  const emailedCodes: EmailedCode[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        const to = envelope.rcptTo[0]?.address;
        const code = message.match(/^Subject: (\d{6})/m)?.[1];
        if (to && code) {
          emailedCodes.push({ to, code });
          onCode?.({ to, code });
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findLatestCode: (to) => emailedCodes.findLast((email) => !to || email.to === to),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
