import type { Locale } from '../../../domain/catalog';

// Each text fits one SMS segment, which is 70 characters outside the GSM alphabet.
const TEMPLATES: Record<Locale, (code: string) => string> = {
  en: code => `${code} is your Porchlight code. Never share it.`,
  hi: code => `${code} आपका Porchlight कोड है। इसे किसी को न बताएँ।`,
  es: code => `${code} es tu código de Porchlight. No lo compartas.`,
  fr: code => `${code} est ton code Porchlight. Ne le partage jamais.`,
  ar: code => `رمزك في Porchlight هو ${code}. لا تشاركه مع أحد.`,
  bn: code => `${code} আপনার Porchlight কোড। কাউকে জানাবেন না।`,
};

export function buildVerificationSms(code: string, locale: Locale): string {
  return TEMPLATES[locale](code);
}
