import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../../domain/time';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import {
  clearEndedCall,
  isUnsuccessfulCall,
  setCallScreenFocused,
} from '../../redux/slices/callSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CallControls } from './CallControls';
import { CallSummary } from './CallSummary';
import { UnsuccessfulCallActions } from './UnsuccessfulCallActions';

const CLOSE_DELAY_MS = 2 * SECOND_MS;

export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clock } = useServices().ports;
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const call = useStoreSelector(state => state.call.current);
  const shouldClose = !call || (call.phase === 'ended' && !isUnsuccessfulCall(call));

  useFocusEffect(
    useCallback(() => {
      dispatch(setCallScreenFocused(true));
      return () => dispatch(setCallScreenFocused(false));
    }, [dispatch]),
  );

  useEffect(
    () => () => {
      dispatch(clearEndedCall());
    },
    [dispatch],
  );

  useEffect(
    () =>
      shouldClose && isFocused ? clock.setTimer(navigation.goBack, CLOSE_DELAY_MS) : undefined,
    [clock, isFocused, navigation, shouldClose],
  );

  return (
    <View testID="call-screen" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconButton
            icon="chevron-down"
            color="onFill"
            label={t('call.minimize')}
            onPress={navigation.goBack}
          />
          {call && (
            <>
              <CallSummary call={call} />
              {isUnsuccessfulCall(call) ? (
                <UnsuccessfulCallActions call={call} onClose={navigation.goBack} />
              ) : (
                <CallControls call={call} />
              )}
            </>
          )}
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    backgroundColor: colors.callGradientEnd,
    backgroundImage: `linear-gradient(${colors.callGradientStart}, ${colors.callGradientEnd})`,
  },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 40 },
}));
