import type { Clock } from '../src/adapters/clock.ts';
import type { Email, Mailer } from '../src/adapters/mailer.ts';
import type { PushSender } from '../src/adapters/push-sender.ts';

export class SettableClock implements Clock {
  private offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** The clock keeps running from `time`. Null restores the system time. */
  setTime(time: Date | string | null): void {
    this.offsetMs = time === null ? 0 : new Date(time).getTime() - Date.now();
  }
}

export class RecordingMailer implements Mailer {
  readonly emails: Email[] = [];

  constructor(private readonly realMailer?: Mailer) {}

  async sendEmail(email: Email): Promise<void> {
    await this.realMailer?.sendEmail(email);
    this.emails.push(email);
  }
}

export class RecordingPushSender implements PushSender {
  readonly messages: { userId: string; title: string; body: string; refId: string }[] = [];

  send(userId: string, title: string, body: string, refId: string): Promise<void> {
    this.messages.push({ userId, title, body, refId });
    return Promise.resolve();
  }
}
