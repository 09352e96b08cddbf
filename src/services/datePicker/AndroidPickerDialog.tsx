import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { deviceLocale } from '../locale/deviceLocale';
import type { DateTimePickerModalProps } from './types';

/** Shows Android's own dialog for as long as it is mounted. */
export function AndroidPickerDialog(props: DateTimePickerModalProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const confirm = useEffectEvent((date: Date) => props.onConfirm(date));
  const cancel = useEffectEvent(() => props.onCancel());

  // An effect event, so that a render with a new Date does not reopen the dialog.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: deviceLocale.getSettings().uses24HourClock,
      onValueChange: (_event, date) => confirm(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
