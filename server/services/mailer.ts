import { SECOND } from '@domain/time';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects only when trying again could help. */
  send(mail: Mail): Promise<void>;
}

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;

function isRefusedForGood(error: unknown) {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function smtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const url = new URL(smtpUrl);
  // Without this, a server that offers no STARTTLS would be sent the password in the clear.
  url.searchParams.set(LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  url.searchParams.set('connectionTimeout', String(15 * SECOND));
  url.searchParams.set('socketTimeout', String(30 * SECOND));
  const transport = createTransport(url.href);

  return {
    async send(mail) {
      try {
        await transport.sendMail({ from: mailFrom, ...mail });
      } catch (error) {
        if (!isRefusedForGood(error)) throw error;
      }
    },
  };
}
