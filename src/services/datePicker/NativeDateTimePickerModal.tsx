import { Platform } from 'react-native';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerModal } from './IosPickerModal';
import type { DateTimePickerModalProps } from './types';

export function NativeDateTimePickerModal(props: DateTimePickerModalProps) {
  const Picker = Platform.OS === 'ios' ? IosPickerModal : AndroidPickerDialog;
  return props.isOpen ? <Picker {...props} /> : null;
}
