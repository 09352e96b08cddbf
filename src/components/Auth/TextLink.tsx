import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text, Touchable } from '../ui';

interface TextLinkProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** An action beside a field's label. Its 44 pt touch area overflows the label's line. */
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
    marginTop: -17,
    paddingTop: 17,
    marginBottom: -6,
    paddingBottom: 6,
    paddingLeft: spacing.lg,
  },
});
