import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `onLeave` when the screen is closed or the app leaves the foreground. */
export function useLeaveEffect(onLeave: () => void): void {
  const navigation = useNavigation();
  const handleLeave = useEffectEvent(onLeave);

  useEffect(
    () => navigation.addListener('beforeRemove', () => handleLeave()),
    [navigation],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        handleLeave();
      }
    });
    return () => subscription.remove();
  }, []);
}
