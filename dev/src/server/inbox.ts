import type { Mailer, SmsGateway } from '@wantaem/backend';
import { Router, type Response } from 'express';
import { randomUUID } from 'node:crypto';
import { DEV_PATHS, type InboxMessage } from '../protocol.ts';

const MAX_MESSAGE_COUNT = 100;

type OutgoingMessage = Pick<InboxMessage, 'to' | 'text'>;

/** Stands in for the SMS gateway and the mailer, and shows their messages in the browser. */
export class Inbox implements SmsGateway, Mailer {
  /** Newest first. */
  private messages: InboxMessage[] = [];
  private readonly eventStreams = new Set<Response>();

  readonly router: Router = Router()
    .get(DEV_PATHS.inbox, (_request, response) => void response.json(this.messages))
    .get(DEV_PATHS.inboxEvents, (_request, response) => {
      response.type('text/event-stream').flushHeaders();
      this.eventStreams.add(response);
      response.on('close', () => this.eventStreams.delete(response));
    });

  sendSms(message: OutgoingMessage): Promise<void> {
    return this.receiveMessage('SMS', message);
  }

  sendEmail(message: OutgoingMessage): Promise<void> {
    return this.receiveMessage('Email', message);
  }

  /** Returns the last code that was sent to an E.164 phone number or an email address. */
  readCode(recipient: string): string {
    const code = this.messages.find(({ to }) => to === recipient)?.code;
    if (!code) throw new Error(`No code was sent: recipient=${recipient}`);
    return code;
  }

  clearMessages(): void {
    this.messages = [];
  }

  private receiveMessage(
    channel: InboxMessage['channel'],
    { to, text }: OutgoingMessage,
  ): Promise<void> {
    const message = { id: randomUUID(), channel, to, text, code: /\d{6}/.exec(text)?.[0] ?? null };
    this.messages = [message, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
    for (const stream of this.eventStreams) stream.write(`data: ${JSON.stringify(message)}\n\n`);
    return Promise.resolve();
  }
}
