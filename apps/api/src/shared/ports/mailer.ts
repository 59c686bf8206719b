import { Readable } from 'node:stream';
import { setTimeout as wait } from 'node:timers/promises';
import { Refusal } from '@keystand/shared';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

const TIMEOUT_MS = 30_000;

/** Short enough that the app, which waits 10 s, hears why. */
const ANSWER_MS = 9000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

/** Both calls refuse with `mail_unavailable` while mail cannot be sent. */
export interface Mailer {
  /** False where the mail server knows no such recipient. */
  send(mail: Mail): Promise<boolean>;
  /** Sends nothing, but fails when `send` would and takes as long. */
  imitateSend(to: string): Promise<void>;
}

/** Refuses once the caller can wait no longer. The mail carries on, and may yet arrive. */
export const inTime = <T>(sending: Promise<T>) =>
  Promise.race([
    sending,
    wait(ANSWER_MS, undefined, { ref: false }).then(() => Promise.reject(new Refusal('mail_unavailable'))),
  ]);

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
}

/** Servers refuse a recipient for faults of ours too, such as no right to relay. RFC 3463's status says whose it is. */
function isBadRecipient({ command, response = '' }: SmtpError) {
  if (command !== 'RCPT TO') return false;
  const status = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];
  if (status) return /^5\.(1\.([0-46]|10)|2\.[0-2])$/.test(status) && !/sender address/i.test(response);
  return (
    /^55[0-3]/.test(response) && !/relay|auth|sender|denied|block/i.test(response.replace(/\S+@\S+/g, ''))
  );
}

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  const connect = () =>
    createTransport(
      {
        url,
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from },
    );
  const transport = connect();
  // Names the sender and the recipient, and hangs up when the server asks for the message.
  const dryRun = connect().use('stream', ({ message }, done) => {
    message.processFunc(
      () =>
        new Readable({
          read() {
            this.destroy(new Error('There is no message'));
          },
        }),
    );
    done();
  });
  const failed = (error: unknown): never => {
    log.error({ err: error }, 'The mail server failed');
    throw new Refusal('mail_unavailable');
  };
  /** What a dry run cannot find out: how the server took the last message itself. */
  let lastSend: { ms: number; refusal?: SmtpError } = { ms: 0 };

  return {
    async send(mail) {
      const started = performance.now();
      try {
        await transport.sendMail(mail);
      } catch (thrown) {
        const error = thrown as SmtpError;
        if (error.command === 'DATA') lastSend = { ms: performance.now() - started, refusal: error };
        if (!isBadRecipient(error)) failed(error);
        log.warn({ err: error }, 'The mail server refused a recipient');
        return false;
      }
      lastSend = { ms: performance.now() - started };
      return true;
    },
    async imitateSend(to) {
      const { ms, refusal } = lastSend;
      const tried = dryRun
        .sendMail({ to })
        .catch((error: SmtpError) => error.code === 'ESTREAM' || isBadRecipient(error) || failed(error));
      await Promise.all([tried, wait(ms)]);
      if (refusal) failed(refusal);
    },
  };
}
