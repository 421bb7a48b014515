import type { Locale } from '../../../domain/catalog';
import { VERIFICATION_CODE_TTL_MS } from '../../../domain/limits';
import { MINUTE_MS } from '../../../domain/time';
import type { Mail } from '../ports/mailer';

type MailTemplate = (code: string, minutes: string) => Omit<Mail, 'to'>;

const TEMPLATES: Record<Locale, MailTemplate> = {
  en: (code, minutes) => ({
    subject: `${code} is your Porchlight code`,
    text: `Your Porchlight sign-in code is:\n\n${code}\n\nIt works once, for ${minutes} minutes. Never share it. If you didn't ask for it, you can ignore this e-mail.`,
  }),
  hi: (code, minutes) => ({
    subject: `${code} आपका Porchlight कोड है`,
    text: `Porchlight में साइन इन करने का आपका कोड:\n\n${code}\n\nयह ${minutes} मिनट तक, सिर्फ़ एक बार काम करेगा। इसे किसी को न बताएँ। अगर आपने यह कोड नहीं माँगा है, तो इस ईमेल को अनदेखा करें।`,
  }),
  es: (code, minutes) => ({
    subject: `${code} es tu código de Porchlight`,
    text: `Tu código para entrar en Porchlight es:\n\n${code}\n\nSirve una sola vez, durante ${minutes} minutos. No lo compartas. Si no lo pediste, puedes ignorar este correo.`,
  }),
  fr: (code, minutes) => ({
    subject: `${code} est ton code Porchlight`,
    text: `Voici ton code de connexion à Porchlight :\n\n${code}\n\nIl est valable une seule fois, pendant ${minutes} minutes. Ne le partage jamais. Si tu ne l'as pas demandé, ignore cet e-mail.`,
  }),
  ar: (code, minutes) => ({
    subject: `رمزك في Porchlight هو ${code}`,
    text: `رمز تسجيل الدخول إلى Porchlight:\n\n${code}\n\nيصلح لمرة واحدة خلال ${minutes} دقائق. لا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.`,
  }),
  bn: (code, minutes) => ({
    subject: `${code} আপনার Porchlight কোড`,
    text: `Porchlight-এ সাইন ইন করার কোড:\n\n${code}\n\nএটি ${minutes} মিনিটের মধ্যে একবারই কাজ করবে। কাউকে জানাবেন না। আপনি কোড না চেয়ে থাকলে এই ইমেইলটি উপেক্ষা করুন।`,
  }),
};

export function buildSignInMail(to: string, code: string, locale: Locale): Mail {
  const minutes = (VERIFICATION_CODE_TTL_MS / MINUTE_MS).toLocaleString(locale);
  return { to, ...TEMPLATES[locale](code, minutes) };
}
