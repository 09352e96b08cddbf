import { useMemo } from 'react';
import { addDays, DAYS_PER_WEEK, listDates } from '../../domain/calendar/dates';
import type { Schedule } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { WeekAgenda } from '../Calendar/WeekAgenda';
import { Section } from '../ui';

const MAX_DAY_COUNT = 3;

interface ComingUpSectionProps {
  schedule: Schedule;
  today: DateKey;
}

/** The next few days that have events, within a week. It is absent when there are none. */
export function ComingUpSection({ schedule, today }: ComingUpSectionProps) {
  const dates = useMemo(
    () => listDates(addDays(today, 1), DAYS_PER_WEEK),
    [today],
  );
  const days = useCalendarDays(schedule, dates)
    .filter(day => day.events.length > 0)
    .slice(0, MAX_DAY_COUNT);
  if (days.length === 0) {
    return null;
  }
  return (
    <Section title="Coming up">
      <WeekAgenda days={days} today={today} />
    </Section>
  );
}
