import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, typography } from '../../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as a "Forgot?" link. */
  labelAccessory?: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  labelAccessory,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text style={styles.label}>{label}</Text>
        {labelAccessory}
      </View>
      {children}
      {!!error && <ErrorText message={error} />}
      {!!hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
}));
