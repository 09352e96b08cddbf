import Repeat from 'lucide-react-native/icons/repeat';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getWeekday, listWeekDates } from '../../domain/calendar/dates';
import {
  findRepeatError,
  type EventFormValues,
} from '../../domain/calendar/eventForm';
import { listOccurrenceDates } from '../../domain/calendar/recurrence';
import { formatCount } from '../../domain/text';
import { parseDateKey, toDateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { Chip, DateTimeField, Field, ListCard, Row, SwitchRow } from '../ui';

export function RepeatFields({
  control,
}: {
  control: Control<EventFormValues>;
}) {
  const { field } = useController({ control, name: 'isRepeating' });
  return (
    <ListCard>
      <SwitchRow
        icon={Repeat}
        title="Repeat weekly"
        isOn={field.value}
        onChange={field.onChange}
      />
      {field.value && <RuleFields control={control} />}
    </ListCard>
  );
}

function RuleFields({ control }: { control: Control<EventFormValues> }) {
  const { firstDayOfWeek, formatDate } = useLocale();
  const [start, plan] = useWatch({ control, name: ['start', 'plan'] });
  const weekdays = useController({ control, name: 'weekdays' }).field;
  const untilDate = useController({ control, name: 'untilDate' }).field;
  const firstDate = toDateKey(start);
  const rule = { weekdays: weekdays.value, untilDate: untilDate.value };
  const error = findRepeatError(firstDate, rule);

  function toggleWeekday(weekday: number) {
    weekdays.onChange(
      rule.weekdays.includes(weekday)
        ? rule.weekdays.filter(other => other !== weekday)
        : [...rule.weekdays, weekday],
    );
  }

  function describeSeries() {
    const dates = listOccurrenceDates(firstDate, rule);
    const planNote =
      plan.kind === 'none' ? '' : ' Only the first one gets the plan.';
    return `${formatCount(dates.length, 'event')}, starting ${formatDate(dates[0] ?? firstDate)}.${planNote}`;
  }

  return (
    <View style={styles.rule}>
      <Field
        label="On"
        error={error?.path === 'weekdays' ? error.message : undefined}
      >
        <Row isWrapping gap="xs">
          {listWeekDates(firstDate, firstDayOfWeek).map(date => (
            <Chip
              key={date}
              role="checkbox"
              label={formatDate(date, 'weekday')}
              isSelected={rule.weekdays.includes(getWeekday(date))}
              onPress={() => toggleWeekday(getWeekday(date))}
            />
          ))}
        </Row>
      </Field>
      <DateTimeField
        label="Until"
        mode="date"
        value={parseDateKey(rule.untilDate)}
        minimumDate={parseDateKey(firstDate)}
        onChange={date => untilDate.onChange(toDateKey(date))}
        error={error?.path === 'untilDate' ? error.message : undefined}
        hint={error ? undefined : describeSeries()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { gap: spacing.md, padding: spacing.lg },
});
