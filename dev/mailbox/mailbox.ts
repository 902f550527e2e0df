import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface Mailbox {
  url: string;
  /** Newest first. */
  mails: ReceivedMail[];
  /** While false, connections are turned away, as by a server that is down. */
  accepting: boolean;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback, which keeps mail instead of delivering it. */
export async function startMailbox(): Promise<Mailbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(mailbox.accepting ? null : new Error('Down for maintenance')),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        mailbox.mails.unshift({
          to,
          subject,
          text,
          receivedAt: new Date().toISOString(),
        });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A sender that dies in the middle of a mail must not take the mailbox with it.
  smtp.on('error', () => {});

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails: [],
    accepting: true,
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
  };
  return mailbox;
}
