import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, View, type ModalProps } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import type { DateTimePickerModalProps } from './types';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** iOS has no picker dialog, so this puts the system's wheels in a card. */
export function IosPickerModal({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerModalProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <View style={styles.card}>
          <DateTimePicker
            accessibilityLabel={title}
            display="spinner"
            mode={mode}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={colorScheme}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              title="Cancel"
              color={colors.textSecondary}
              onPress={onCancel}
            />
            <Button
              title="Confirm"
              color={colors.primary}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${colors.overlay}8C`,
  },
  card: {
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: spacing.xs,
  },
}));
