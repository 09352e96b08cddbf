export interface DateTimePickerModalProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  /** The heading, and the accessible name of the picker. */
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
