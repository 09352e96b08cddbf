import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';
import { clubScreens } from './clubScreens';
import { Stack } from './Stack';

export function RootNavigator() {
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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {clubScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
