import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '../../domain/documents/types';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { CheckMark, IconButton, PlainTextInput, Touchable } from '../ui';

interface ChecklistRowProps {
  item: ChecklistItem;
  isReadOnly: boolean;
  /** Focuses the text on mount, for a row that was just added. */
  isFocused: boolean;
  onToggle: () => void;
  /** The text has line breaks after Return or a pasted list. */
  onChangeText: (text: string) => void;
  onRemove: () => void;
}

export function ChecklistRow({
  item,
  isReadOnly,
  isFocused,
  onToggle,
  onChangeText,
  onRemove,
}: ChecklistRowProps) {
  const name = item.text || 'Empty item';
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={name}
        aria-checked={item.isChecked}
        disabled={isReadOnly}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckMark isChecked={item.isChecked} />
      </Touchable>
      <PlainTextInput
        label="Checklist item"
        placeholder="Type or paste a list"
        value={item.text}
        onChangeText={onChangeText}
        isReadOnly={isReadOnly}
        autoFocus={isFocused}
        isStruckThrough={item.isChecked}
        style={styles.text}
      />
      {!isReadOnly && (
        <IconButton
          label={`Remove ${name}`}
          icon={X}
          color="textSecondary"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
