import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStoreSelector } from '../redux/hooks';
import { isUnsuccessfulCall } from '../redux/slices/callSlice';
import type { StoreState } from '../redux/store';
import type { RootNavigation } from './openConversation';

/** Each new non-null value opens the call screen. The member can leave it in between. */
function selectScreenTrigger({ call }: StoreState): 'ringing' | 'joined' | 'unsuccessful' | null {
  if (!call.current) {
    return null;
  }
  if (call.current.phase === 'incoming') {
    return call.current.hasSystemScreen ? null : 'ringing';
  }
  if (call.current.phase === 'ended') {
    return isUnsuccessfulCall(call.current) ? 'unsuccessful' : null;
  }
  return 'joined';
}

export function useCallNavigation(navigation: RootNavigation): void {
  const trigger = useStoreSelector(selectScreenTrigger);

  useEffect(() => {
    if (trigger !== null) {
      Keyboard.dismiss();
      navigation.navigate('Call', undefined, { pop: true });
    }
  }, [navigation, trigger]);
}
