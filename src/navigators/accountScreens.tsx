import { InviteScreen } from '../screens/Auth/InviteScreen';
import { NewPasswordScreen } from '../screens/Auth/NewPasswordScreen';
import { ChangePasswordScreen } from '../screens/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { ProfileScreen } from '../screens/Settings/ProfileScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SupportScreen } from '../screens/Settings/SupportScreen';
import { SignedInRoot } from './SignedInRoot';
import { Stack } from './Stack';

/** The screens of a signed-in user, with or without a club. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Tabs"
      component={SignedInRoot}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen
      name="Invite"
      component={InviteScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen
      name="NewPassword"
      component={NewPasswordScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
  </Stack.Group>
);
