import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Short enough that a sign-in hears of a failure before the app stops waiting.
const TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const isLocal = isLoopback(SMTP_URL);
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: async mail => {
      await transport
        .sendMail({ ...mail, from: MAIL_FROM })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The server's own words may quote the recipient, and this gets logged.
          throw new Error(
            `Mail was not sent: ${error.responseCode ?? error.code}`,
          );
        });
    },
  };
}
