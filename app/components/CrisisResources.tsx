import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildDialUrl, getHelplines, HELPLINE_DIRECTORY_URL } from '../../domain/crisisResources';
import { useServices } from '../context/ServicesContext';
import { useErrorToast } from '../hooks/useErrorToast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// Without the embedding, a right-to-left paragraph reverses the order of the digit groups.
function formatPhoneNumber(phoneNumber: string): string {
  return `\u202A${phoneNumber.replace(/ /g, '\u00A0')}\u202C`;
}

interface ResourceLinkProps {
  icon: IconName;
  title: string;
  description: string;
  url: string;
}

function ResourceLink({ icon, title, description, url }: ResourceLinkProps): ReactNode {
  const styles = useStyles();
  const { system } = useServices().ports;
  const showErrorToast = useErrorToast();
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => system.openUrl(url).catch(showErrorToast)}
    >
      <Icon name={icon} size={20} color="primaryText" />
      <View style={styles.linkText}>
        <AppText variant="label" color="primaryText">
          {title}
        </AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
    </Touchable>
  );
}

/** The helplines of the device's region and a worldwide directory. Needs no session or network. */
export function CrisisResources(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { device } = useServices().ports;
  return (
    <View style={styles.list}>
      <AppText variant="label">{t('crisis.emergency')}</AppText>
      {getHelplines(device.getRegion()).map(helpline => (
        <ResourceLink
          key={helpline.phoneNumber}
          icon="call"
          title={t('crisis.call', { phoneNumber: formatPhoneNumber(helpline.phoneNumber) })}
          description={
            helpline.audience === 'youth'
              ? t('crisis.youthLine', { name: helpline.name })
              : helpline.name
          }
          url={buildDialUrl(helpline)}
        />
      ))}
      <ResourceLink
        icon="globe-outline"
        title={t('crisis.directory')}
        description={t('crisis.directoryDescription')}
        url={HELPLINE_DIRECTORY_URL}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: 8 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: colors.primaryTint,
  },
  linkText: { flex: 1 },
}));
