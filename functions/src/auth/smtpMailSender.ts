import { createTransport } from 'nodemailer';
import type { MailSender } from './mailSender';

const IMPLICIT_TLS_PORT = 465;

// The user waits on the sign-in screen, and nodemailer's defaults are up to ten minutes.
const STEP_TIMEOUT_MS = 5_000;

export interface SmtpSettings {
  host: string;
  port: number;
  user?: string;
  password?: string;
  from: string;
  /** Refuses to send when the server offers no TLS. Port 465 always uses TLS. */
  requireTls: boolean;
}

export function createSmtpMailSender(settings: SmtpSettings): MailSender {
  const { host, port, user, password, from, requireTls } = settings;
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: requireTls,
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
