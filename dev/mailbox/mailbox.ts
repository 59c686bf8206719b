import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Attachment, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface Message {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: Attachment[];
  code: string | undefined;
  receivedAt: Date;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on the loopback address, which keeps what it is sent and forwards nothing. */
export async function startMailbox(port = 0) {
  const messages: Message[] = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        for (const { address: to } of envelope.rcptTo) {
          const message = {
            to,
            subject,
            text,
            html: html || '',
            attachments,
            code: /\b\d{6}\b/.exec(text)?.[0],
            receivedAt: new Date(),
          };
          messages.push(message);
          arrivals.emit(to, message);
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up half way has sent nothing, which is no reason to stop.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(port, '127.0.0.1');
  await once(socket, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    messages,
    /** The next message to an address. Call it before doing what sends the message. */
    next: async (to: string): Promise<Message> => (await once(arrivals, to))[0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
