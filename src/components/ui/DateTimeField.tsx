import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { Chip } from './Chip';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  minimumDate?: Date;
  /** Draws a chip in place of a labelled field. */
  isChip?: boolean;
}

/** A date or a time, chosen with the platform's picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  isChip,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePickerModal } = useServices();
  const { formatDate, formatTime } = useLocale();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const icon = mode === 'date' ? Calendar : Clock;
  const text =
    mode === 'date'
      ? formatDate(value, isChip ? 'short' : 'full')
      : formatTime(value);
  return (
    <>
      {isChip ? (
        <Chip
          label={text}
          accessibilityLabel={`${fieldProps.label}, ${text}`}
          icon={icon}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <SelectField
          {...fieldProps}
          value={text}
          icon={icon}
          onPress={() => setIsOpen(true)}
        />
      )}
      <DateTimePickerModal
        isOpen={isOpen}
        mode={mode}
        title={fieldProps.label}
        value={value}
        minimumDate={minimumDate}
        colorScheme={isDark ? 'dark' : 'light'}
        onConfirm={chosenValue => {
          setIsOpen(false);
          onChange(chosenValue);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
