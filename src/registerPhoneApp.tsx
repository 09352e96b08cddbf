import 'react-native-get-random-values';
import NetInfo from '@react-native-community/netinfo';
import { useCallback } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { PhoneRoot } from './PhoneRoot';
import type { BillingService } from './services/billing/types';
import { createNativeServices } from './services/createNativeServices';
import { listenForNativePresses } from './services/notifications/nativePresses';

interface PhoneAppOptions {
  billing: BillingService;
  /** Used when the native build was made without CHALKLINE_SERVER_URL. */
  defaultServerUrl?: string;
}

/** MainActivity.kt and AppDelegate.swift pass these to the root component. */
interface LaunchProps {
  serverUrl: string;
}

export function registerPhoneApp({
  billing,
  defaultServerUrl = '',
}: PhoneAppOptions): void {
  // On iOS NetInfo would poll a Google address. Sync uses only the connection state.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const presses = listenForNativePresses();

  function Root(launchProps: LaunchProps) {
    const serverUrl = launchProps.serverUrl || defaultServerUrl;
    const createServices = useCallback(
      () => createNativeServices({ serverUrl, billing, presses }),
      [serverUrl],
    );
    return <PhoneRoot createServices={createServices} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
