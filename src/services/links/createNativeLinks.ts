import { Linking } from 'react-native';
import { createBufferedEmitter } from '../createBufferedEmitter';
import type { LinkService } from './types';

export function createNativeLinks(): LinkService {
  const incomingUrls = createBufferedEmitter<string>();
  void Linking.getInitialURL().then(url => url && incomingUrls.emit(url));
  Linking.addEventListener('url', ({ url }) => incomingUrls.emit(url));

  return {
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    onIncomingUrl: incomingUrls.subscribe,
  };
}
