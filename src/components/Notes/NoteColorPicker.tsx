import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { NOTE_COLOR_LABELS, type NoteColor } from '../../domain/notes/notes';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Icon, Touchable } from '../ui';

const NOTE_COLORS = Object.keys(NOTE_COLOR_LABELS) as NoteColor[];

interface NoteColorPickerProps {
  value: NoteColor | undefined;
  /** Pressing the current color clears it. */
  onChange: (color: NoteColor | undefined) => void;
}

export function NoteColorPicker({ value, onChange }: NoteColorPickerProps) {
  const { tones } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {NOTE_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          label={NOTE_COLOR_LABELS[color]}
          aria-checked={color === value}
          onPress={() => onChange(color === value ? undefined : color)}
          style={styles.touchArea}
        >
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: tones[color].background,
                borderColor: tones[color].text,
              },
            ]}
          >
            {color === value && <Icon icon={Check} size={16} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -6 },
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 6 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
