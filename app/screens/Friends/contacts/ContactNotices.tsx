import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OperationError } from '../../../../domain/errors';
import { Icon, type IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/AppearanceContext';
import { useUser } from '../../../hooks/account/useUser';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { usePermission } from '../../../hooks/usePermission';

interface NoticeLinkProps {
  icon: IconName;
  text: string;
  onPress(): void;
}

function NoticeLink({ icon, text, onPress }: NoticeLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.notice}>
      <Notice icon={icon} text={text}>
        <Icon name="chevron-forward" size={18} color="primaryText" />
      </Notice>
    </Touchable>
  );
}

export function ContactNotices({ matchError }: { matchError: OperationError | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const { status, openSettings } = usePermission('contacts');
  const showError = useErrorToast();
  const hasPhoneNumber = useUser().phone_region !== null;
  const retryAfterMs = matchError?.details.retryAfterMs;

  return (
    <>
      {matchError && (
        <View role="alert" style={styles.notice}>
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            text={
              retryAfterMs === undefined
                ? t('contacts.matchFailed')
                : t('contacts.matchLimited', { duration: formatDuration(retryAfterMs) })
            }
          />
        </View>
      )}
      {status === 'limited' && (
        <NoticeLink
          icon="settings-outline"
          text={t('contacts.limited')}
          onPress={() => openSettings().catch(showError)}
        />
      )}
      {!hasPhoneNumber && (
        <NoticeLink
          icon="call-outline"
          text={t('contacts.numberPrompt')}
          onPress={() => navigation.navigate('PhoneNumber')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: 16, marginTop: 8 } });
