import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { createThemedStyles, fonts, spacing, useTheme } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's own picker: a wheel on iOS and a drop-down on Android. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, styles.box]}>
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={value}
          onValueChange={chosenValue => onChange(chosenValue)}
          mode="dropdown"
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { paddingHorizontal: spacing.sm, overflow: 'hidden' },
  picker: {
    flex: 1,
    minHeight: 46,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
  },
  item: { height: 132, color: colors.text, fontSize: 17 },
}));
