import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useAuthStatus } from '../hooks/useAuthStatus';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { EnterCodeScreen } from '../screens/Auth/EnterCodeScreen';
import { SignInLinkScreen } from '../screens/Auth/SignInLinkScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { useTheme } from '../theme';
import { accountScreens } from './accountScreens';
import { BackgroundTasks } from './BackgroundTasks';
import { clubScreens } from './clubScreens';
import { Stack } from './Stack';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which competes with dragging a player or the playhead.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const status = useAuthStatus();
  const userId = useCurrentUser()?.id;
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {/* A change of user closes every screen. */}
        <Stack.Group navigationKey={userId ?? 'signedOut'}>
          {status === 'signedOut' ? (
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ animation: 'fade' }}
            />
          ) : (
            accountScreens
          )}
          {status === 'ready' && clubScreens}
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
