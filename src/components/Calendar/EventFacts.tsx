import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { MS_PER_MINUTE } from '../../domain/calendar/dates';
import {
  formatDuration,
  formatTimeRange,
} from '../../domain/calendar/eventText';
import type { CalendarEvent } from '../../domain/documents/types';
import { formatCount } from '../../domain/text';
import { toDateKey } from '../../domain/time';
import { useEventPlan } from '../../hooks/useEventPlan';
import { useEventTeamName } from '../../hooks/useEventTeam';
import { useLocale } from '../../hooks/useLocale';
import { ListCard, ListRow } from '../ui';

interface EventFactsProps {
  event: CalendarEvent;
  followingCount: number;
}

export function EventFacts({ event, followingCount }: EventFactsProps) {
  const locale = useLocale();
  const teamName = useEventTeamName(event, useEventPlan(event).plan);
  const durationMs = Date.parse(event.end) - Date.parse(event.start);
  return (
    <ListCard>
      <ListRow
        icon={CalendarIcon}
        title={locale.formatDate(toDateKey(event.start), 'full')}
      />
      <ListRow
        icon={Clock}
        title={formatTimeRange(event, locale)}
        subtitle={formatDuration(Math.round(durationMs / MS_PER_MINUTE))}
      />
      {!!event.location && <ListRow icon={MapPin} title={event.location} />}
      {!!teamName && <ListRow icon={Users} title={teamName} />}
      {event.recurrenceId && (
        <ListRow
          icon={Repeat}
          title="Repeats weekly"
          subtitle={
            followingCount > 0
              ? formatCount(followingCount, 'more event')
              : 'This is the last one'
          }
        />
      )}
    </ListCard>
  );
}
