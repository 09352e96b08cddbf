import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** Looks like an input, and opens a picker or a sheet. */
export function SelectField({
  value,
  placeholder = 'Choose',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${value || placeholder}`}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          styles.box,
          !!fieldProps.error && fieldStyles.invalidBox,
        ]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon icon={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, padding: spacing.md },
  value: { flex: 1, fontSize: 16 },
});
