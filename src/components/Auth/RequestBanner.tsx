import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ErrorCode, ErrorDescription } from '../../api/describeError';
import { Banner } from '../ui';

const RETRYABLE_CODES: ErrorCode[] = [
  'unreachable',
  'internal_error',
  'service_unavailable',
];

interface RequestBannerProps {
  /** Nothing is drawn while it is undefined. */
  error: ErrorDescription | undefined;
  /** Offered when the same request may succeed. */
  onRetry?: () => void;
}

export function RequestBanner({ error, onRetry }: RequestBannerProps) {
  if (!error) {
    return null;
  }
  const canRetry = onRetry && RETRYABLE_CODES.includes(error.code);
  return (
    <Banner
      tone="red"
      icon={error.code === 'unreachable' ? WifiOff : CircleAlert}
      message={error.message}
      action={canRetry ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
