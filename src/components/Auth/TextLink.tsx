import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

interface TextLinkProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** An action beside a field's label. Its touch area overflows the label's line. */
export function TextLink({
  label,
  accessibilityLabel,
  onPress,
}: TextLinkProps) {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="bodyBold">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    marginTop: -18,
    marginBottom: -5,
    paddingBottom: 5,
    paddingLeft: spacing.lg,
  },
});
