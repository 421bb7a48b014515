import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPartnerId,
  getPartnerName,
  type SharedByMembers,
} from '../../../domain/documents/conversation';
import { useSession } from '../../context/ServicesContext';

export interface Partner {
  /** Null after the partner deletes their account. */
  id: string | null;
  name: string;
}

export function usePartner(document: SharedByMembers): Partner {
  const { t } = useTranslation();
  const { userId } = useSession();
  const id = getPartnerId(document, userId);
  const name = getPartnerName(document, userId) ?? t('common.deletedUser');
  return useMemo(() => ({ id, name }), [id, name]);
}
