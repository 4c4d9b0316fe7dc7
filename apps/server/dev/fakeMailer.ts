import { EventEmitter, once } from 'node:events';
import type { Mail, Mailer } from '../src/adapters/mailer';

const MAIL_TIMEOUT_MS = 20_000;

export interface FakeMailer extends Mailer {
  unreadMails: Mail[];
  /** Removes and returns the oldest unread mail to `recipient`, waiting for one if necessary. */
  waitForMail(recipient: string): Promise<Mail>;
}

export function createFakeMailer(): FakeMailer {
  const unreadMails: Mail[] = [];
  const deliveries = new EventEmitter().setMaxListeners(0);
  return {
    unreadMails,
    async sendMail(mail) {
      unreadMails.push(mail);
      deliveries.emit(mail.to);
    },
    async waitForMail(recipient) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      for (;;) {
        const mail = unreadMails.find(({ to }) => to === recipient);
        if (mail) {
          unreadMails.splice(unreadMails.indexOf(mail), 1);
          return mail;
        }
        await once(deliveries, recipient, { signal });
      }
    },
  };
}

export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\n--- E-mail to ${to}: ${subject}\n${text}\n---\n`);
  },
};

export function extractCode(mail: Mail): string {
  const code = /\?code=(\w+)/.exec(mail.text)?.[1];
  if (!code) throw new Error(`mail "${mail.subject}" has no ?code= link`);
  return code;
}
