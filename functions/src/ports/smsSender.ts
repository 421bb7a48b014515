export interface SmsSender {
  /** `to` is an E.164 number. Rejects if the provider does not accept the message. */
  sendSms(sms: { to: string; text: string }): Promise<void>;
}
