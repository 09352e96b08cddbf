import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  combineDateAndTime,
  moveRangeToDate,
  moveRangeToStart,
  type TimeRange,
} from '../../domain/calendar/dates';
import {
  getDefaultRule,
  type EventFormValues,
} from '../../domain/calendar/eventForm';
import { toDateKey } from '../../domain/time';
import { spacing } from '../../theme';
import { Column, DateTimeField, ErrorText } from '../ui';

/** Changing the start carries the end along. The end is set as chosen, and checked. */
export function EventTimeFields({
  form: { control, getValues, setValue },
}: {
  form: UseFormReturn<EventFormValues>;
}) {
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const { errors } = useFormState({ control, name: 'end' });

  function setEnd(value: Date) {
    setValue('end', value, { shouldDirty: true, shouldValidate: true });
  }

  function setRange(range: TimeRange) {
    setValue('start', range.start, { shouldDirty: true });
    setEnd(range.end);
    if (!getValues('isRepeating')) {
      const { weekdays, untilDate } = getDefaultRule(range.start);
      setValue('weekdays', weekdays);
      setValue('untilDate', untilDate);
    }
  }

  return (
    <Column gap="lg">
      <DateTimeRow
        label="Start"
        value={start}
        onDateChange={date =>
          setRange(moveRangeToDate({ start, end }, toDateKey(date)))
        }
        onTimeChange={time =>
          setRange(
            moveRangeToStart(
              { start, end },
              combineDateAndTime(toDateKey(start), time),
            ),
          )
        }
      />
      <Column gap="xs">
        <DateTimeRow
          label="End"
          value={end}
          onDateChange={date =>
            setEnd(combineDateAndTime(toDateKey(date), end))
          }
          onTimeChange={time =>
            setEnd(combineDateAndTime(toDateKey(end), time))
          }
        />
        {errors.end?.message && <ErrorText message={errors.end.message} />}
      </Column>
    </Column>
  );
}

interface DateTimeRowProps {
  label: string;
  value: Date;
  onDateChange: (date: Date) => void;
  onTimeChange: (time: Date) => void;
}

function DateTimeRow({
  label,
  value,
  onDateChange,
  onTimeChange,
}: DateTimeRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <DateTimeField
          label={`${label} date`}
          mode="date"
          value={value}
          onChange={onDateChange}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          label={`${label} time`}
          mode="time"
          value={value}
          onChange={onTimeChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 3, maxWidth: '100%' },
  time: { flexGrow: 1 },
});
