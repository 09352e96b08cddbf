import Layers from 'lucide-react-native/icons/layers';
import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { EventFormValues } from '../../domain/calendar/eventForm';
import {
  createSchedule,
  findEntriesBetween,
} from '../../domain/calendar/schedule';
import { formatCount } from '../../domain/text';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useEventTitle } from '../../hooks/useEventPlan';
import { Banner } from '../ui';

interface OverlapBannerProps {
  control: Control<EventFormValues>;
  eventId: string;
}

/** Names the events at the same time. An overlap is allowed, so it only informs. */
export function OverlapBanner({ control, eventId }: OverlapBannerProps) {
  const events = useDocumentSummaries('event');
  const schedule = useMemo(() => createSchedule(events), [events]);
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const [first, ...others] = findEntriesBetween(
    schedule,
    start.getTime(),
    end.getTime(),
  ).filter(entry => entry.event.id !== eventId);
  const title = useEventTitle(first?.event);
  if (!first || end <= start) {
    return null;
  }
  const { location } = first.event;
  const locationText = location ? ` (${location})` : '';
  const othersText =
    others.length > 0
      ? ` and ${formatCount(others.length, 'other event')}`
      : '';
  return (
    <Banner
      icon={Layers}
      message={`Overlaps “${title}”${locationText}${othersText}.`}
    />
  );
}
