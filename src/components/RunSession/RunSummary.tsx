import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { MS_PER_MINUTE } from '../../domain/calendar/dates';
import { formatMinutes } from '../../domain/time';
import { EmptyState, ScreenHeader, ScrollContent } from '../ui';

export function RunSummary({
  title,
  elapsedMs,
}: {
  title: string;
  elapsedMs: number;
}) {
  const navigation = useNavigation();
  const elapsedMin = Math.max(1, Math.round(elapsedMs / MS_PER_MINUTE));
  return (
    <>
      <ScreenHeader isModal title="Run session" />
      <ScrollContent>
        <EmptyState
          icon={Flag}
          title="Session complete"
          message={`${title} took ${formatMinutes(elapsedMin)}, pauses included.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </>
  );
}
