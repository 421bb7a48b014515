export interface Helpline {
  /** The service's own name. It is not translated. */
  name: string;
  /** As dialled inside the region. */
  phoneNumber: string;
  audience: 'everyone' | 'youth';
}

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

const HELPLINES_BY_REGION: Record<string, Helpline[]> = {
  AR: [
    { name: 'Centro de Asistencia al Suicida', phoneNumber: '0800 345 1435', audience: 'everyone' },
  ],
  AU: [
    { name: 'Lifeline', phoneNumber: '13 11 14', audience: 'everyone' },
    { name: 'Kids Helpline', phoneNumber: '1800 55 1800', audience: 'youth' },
  ],
  BD: [{ name: 'Kaan Pete Roi', phoneNumber: '09612 119911', audience: 'everyone' }],
  BE: [
    { name: 'Centre de Prévention du Suicide', phoneNumber: '0800 32 123', audience: 'everyone' },
  ],
  BR: [{ name: 'CVV', phoneNumber: '188', audience: 'everyone' }],
  CA: [
    { name: 'Suicide Crisis Helpline', phoneNumber: '988', audience: 'everyone' },
    { name: 'Kids Help Phone', phoneNumber: '1 800 668 6868', audience: 'youth' },
  ],
  DE: [{ name: 'TelefonSeelsorge', phoneNumber: '0800 111 0 111', audience: 'everyone' }],
  EG: [
    { name: 'الأمانة العامة للصحة النفسية', phoneNumber: '0800 888 0700', audience: 'everyone' },
  ],
  ES: [
    { name: 'Línea 024', phoneNumber: '024', audience: 'everyone' },
    { name: 'Fundación ANAR', phoneNumber: '900 20 20 10', audience: 'youth' },
  ],
  FR: [
    { name: 'Prévention du suicide', phoneNumber: '3114', audience: 'everyone' },
    { name: 'Enfance en danger', phoneNumber: '119', audience: 'youth' },
  ],
  GB: [
    { name: 'Samaritans', phoneNumber: '116 123', audience: 'everyone' },
    { name: 'Childline', phoneNumber: '0800 1111', audience: 'youth' },
  ],
  IE: [{ name: 'Samaritans', phoneNumber: '116 123', audience: 'everyone' }],
  IN: [
    { name: 'Tele MANAS', phoneNumber: '14416', audience: 'everyone' },
    { name: 'Child Helpline', phoneNumber: '1098', audience: 'youth' },
  ],
  LB: [{ name: 'Embrace Lifeline', phoneNumber: '1564', audience: 'everyone' }],
  MX: [{ name: 'Línea de la Vida', phoneNumber: '800 911 2000', audience: 'everyone' }],
  US: [
    { name: 'Suicide & Crisis Lifeline', phoneNumber: '988', audience: 'everyone' },
    { name: 'Childhelp', phoneNumber: '1 800 422 4453', audience: 'youth' },
  ],
  ZA: [{ name: 'Suicide Crisis Helpline', phoneNumber: '0800 567 567', audience: 'everyone' }],
};

/** `region` is an ISO 3166-1 alpha-2 code. Returns an empty list for a region with no entry. */
export function getHelplines(region: string): Helpline[] {
  return HELPLINES_BY_REGION[region.toUpperCase()] ?? [];
}

export function buildDialUrl({ phoneNumber }: Helpline): string {
  return `tel:${phoneNumber.replace(/ /g, '')}`;
}
