import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useCallStatus } from '../../hooks/calls/useCallStatus';
import { useIsOnline } from '../../redux/hooks';
import type { DeviceCall } from '../../redux/slices/callSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function CallSummary({ call }: { call: DeviceCall }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useCallStatus(call);
  const isTimerShown = call.phase === 'connected' && !call.isOnHold;
  const announcement = isTimerShown ? t('call.phases.connected') : status;

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View style={styles.summary}>
      <View style={[styles.ring, isTimerShown && styles.connectedRing]}>
        <Avatar userId={call.partnerId} name={call.partnerName} size={120} />
      </View>
      <AppText role="heading" variant="title" color="onFill" align="center" style={styles.text}>
        {call.partnerName}
      </AppText>
      <AppText
        role={isTimerShown ? 'timer' : undefined}
        color="callDetail"
        align="center"
        style={[styles.text, styles.status]}
      >
        {status}
      </AppText>
      {!isOnline && (
        <AppText variant="caption" color="lamp" align="center">
          {t('errors.offline')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  ring: {
    marginBottom: 12,
    padding: 6,
    borderWidth: 3,
    borderRadius: 69,
    borderColor: colors.callControl,
  },
  connectedRing: { borderColor: colors.lamp },
  text: { alignSelf: 'stretch' },
  status: { fontSize: 18, lineHeight: 25, fontVariant: ['tabular-nums'] },
}));
