import { createTransport } from 'nodemailer';
import type { Mailer } from '../auth-adapters.ts';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendEmail(message) {
      await transport.sendMail({ ...message, from: { name: 'Wantaem', address: senderAddress } });
    },
  };
}
