import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Banner } from '../ui';

interface DraftBannerProps {
  title: string;
  /** Stands in for an empty title, such as "a new session". */
  untitledName: string;
  onResume: () => void;
}

/** Offers a draft that the app was closed on. */
export function DraftBanner({
  title,
  untitledName,
  onResume,
}: DraftBannerProps) {
  return (
    <Banner
      tone="yellow"
      icon={PencilLine}
      message={`You have unsaved work on ${title ? `“${title}”` : untitledName}.`}
      action={{ label: 'Resume', onPress: onResume }}
    />
  );
}
