import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SystemEvent } from '../../../domain/documents/message';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CrisisResources } from '../../components/CrisisResources';
import { Icon, type IconName } from '../../components/Icon';
import { HelpButton } from './HelpButton';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color="primaryText" />
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption">{message}</AppText>
      {children}
    </Card>
  );
}

/** A system message. It comes from the app, so it does not use the guide's colour or label. */
export function GuideNotice({ event }: { event: SystemEvent }): ReactNode {
  const { t } = useTranslation();
  const title = t(`systemEvents.${event}`);
  switch (event) {
    case 'crisis_resources':
      return (
        <NoticeCard icon="heart" title={title} message={t('crisis.message')}>
          <CrisisResources />
        </NoticeCard>
      );
    case 'guide_refusal':
      return (
        <NoticeCard icon="shield-checkmark" title={title} message={t('guide.refusalMessage')}>
          <HelpButton variant="secondary" />
        </NoticeCard>
      );
    case 'break_reminder':
      return <NoticeCard icon="cafe" title={title} message={t('guide.breakMessage')} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  card: { marginVertical: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
