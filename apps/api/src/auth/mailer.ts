import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Settings } from '../common/settings';

/** Sends mail through `SMTP_URL`. */
@Injectable()
export class Mailer {
  private readonly transport?: Transporter;

  constructor({ smtpUrl, mailFrom }: Settings) {
    if (!smtpUrl) return;
    const { username, hostname } = new URL(smtpUrl);
    const account = decodeURIComponent(username);
    const address = mailFrom ?? (account.includes('@') ? account : `no-reply@${hostname}`);
    this.transport = createTransport(smtpUrl, { from: { name: 'Food Ride Parcel', address } });
  }

  get configured(): boolean {
    return this.transport !== undefined;
  }

  /** Says whether the mail server took the message. */
  async send(to: string, subject: string, text: string): Promise<boolean> {
    try {
      await this.transport?.sendMail({ to: { name: '', address: to }, subject, text });
      return this.configured;
    } catch (error) {
      // The code alone: a mail server's reply may quote the address.
      new Logger(Mailer.name).warn(`Mail was not sent (${(error as { code?: string }).code}).`);
      return false;
    }
  }
}
