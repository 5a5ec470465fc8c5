import { createTransport } from 'nodemailer';

export interface Email {
  to: string;
  senderName: string;
  subject: string;
  text: string;
  html: string;
  attachments: { cid: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendEmail({ senderName, ...email }) {
      await transport.sendMail({ ...email, from: { name: senderName, address: senderAddress } });
    },
  };
}
