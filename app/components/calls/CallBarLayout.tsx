import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider, SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useCallStatus } from '../../hooks/calls/useCallStatus';
import { useStoreSelector } from '../../redux/hooks';
import { selectLiveCall, type DeviceCall } from '../../redux/slices/callSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const BAR_EDGES: Edge[] = ['top', 'left', 'right'];

function CallBar({ call }: { call: DeviceCall }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useCallStatus(call);
  return (
    <SafeAreaView edges={BAR_EDGES} style={styles.bar}>
      <StatusBar barStyle="light-content" />
      <Touchable
        aria-label={t('call.return', { name: call.partnerName, status })}
        onPress={() => navigation.navigate('Call', undefined, { pop: true })}
        style={styles.button}
      >
        <Icon name={call.isMuted ? 'mic-off' : 'call'} size={18} color="onFill" />
        <AppText variant="label" color="onFill" numberOfLines={1} style={styles.name}>
          {call.partnerName}
        </AppText>
        <AppText variant="label" color="onFill" style={styles.status}>
          {status}
        </AppText>
        <Icon name="chevron-forward" size={18} color="onFill" />
      </Touchable>
    </SafeAreaView>
  );
}

/** Shows a bar above `children` that leads back to a live call from every other screen. */
export function CallBarLayout({ children }: PropsWithChildren): ReactNode {
  const call = useStoreSelector(state =>
    state.call.isScreenFocused ? null : selectLiveCall(state),
  );
  return (
    <>
      {call && <CallBar call={call} />}
      {/* The nested provider removes the top inset from the screens while the bar covers it. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.successFill },
  button: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 16 },
  name: { flex: 1 },
  status: { fontVariant: ['tabular-nums'] },
}));
