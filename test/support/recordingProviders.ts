import { z } from 'zod';
import type { AgeGroup } from '../../domain/age';
import type { GuideProvider, GuideTurn } from '../../functions/src/ports/guide';
import type { Mail, Mailer } from '../../functions/src/ports/mailer';
import type { SmsSender } from '../../functions/src/ports/smsSender';

export class RecordingMailer implements Mailer {
  readonly sent: Mail[] = [];

  async sendMail(mail: Mail) {
    this.sent.push(mail);
  }
}

export class RecordingSmsSender implements SmsSender {
  readonly sent: { to: string; text: string }[] = [];

  async sendSms(sms: { to: string; text: string }) {
    z.e164().parse(sms.to);
    this.sent.push(sms);
  }
}

export class RecordingGuide implements GuideProvider {
  readonly requests: { history: GuideTurn[]; ageGroup: AgeGroup }[] = [];
  replyText = 'Tell me more about that.';

  async reply(history: GuideTurn[], ageGroup: AgeGroup) {
    this.requests.push({ history, ageGroup });
    return this.replyText;
  }
}
