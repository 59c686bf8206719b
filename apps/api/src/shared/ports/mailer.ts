import { setTimeout as wait } from 'node:timers/promises';
import { Refusal } from '@keystand/shared';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

/** Short enough that the app, which waits 10 s, hears why. */
const TIMEOUT_MS = 6000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Both calls refuse with `mail_unavailable` while mail cannot be sent. */
export interface Mailer {
  /** False where the mail server knows no such recipient. */
  send(mail: Mail): Promise<boolean>;
  /** Sends nothing, but fails when `send` would and takes as long. */
  imitateSend(): Promise<void>;
}

interface SmtpError {
  command?: string;
  responseCode?: number;
}

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  const transport = createTransport(
    {
      url,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  const failed = (error: unknown): never => {
    log.error({ err: error }, 'The mail server failed');
    throw new Refusal('mail_unavailable');
  };
  let lastSendMs = 0;

  return {
    async send(mail) {
      const started = performance.now();
      try {
        await transport.sendMail(mail);
      } catch (error) {
        const { command, responseCode = 0 } = error as SmtpError;
        if (command !== 'RCPT TO' || responseCode < 500) failed(error);
        log.warn({ err: error }, 'The mail server refused a recipient');
        return false;
      }
      lastSendMs = performance.now() - started;
      return true;
    },
    async imitateSend() {
      await Promise.all([transport.verify().catch(failed), wait(lastSendMs)]);
    },
  };
}
