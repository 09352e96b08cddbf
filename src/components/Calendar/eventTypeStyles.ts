import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trophy from 'lucide-react-native/icons/trophy';
import type { EventType } from '../../domain/calendar/eventTypes';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const EVENT_TYPE_ICONS: Record<EventType, IconComponent> = {
  training: TrafficCone,
  game: Trophy,
  meeting: MessagesSquare,
};

export const EVENT_TYPE_TONES: Record<EventType, Tone> = {
  training: 'green',
  game: 'red',
  meeting: 'purple',
};
