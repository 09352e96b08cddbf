import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';

interface BarTextProps {
  children: string;
  isEmphasized?: boolean;
}

/** The text at the start of the bar under the board. It fits the bar's fixed height. */
export function BarText({ children, isEmphasized }: BarTextProps) {
  return (
    <Text
      variant={isEmphasized ? 'captionBold' : 'caption'}
      color={isEmphasized ? 'onNavy' : 'onNavySecondary'}
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      style={styles.text}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingHorizontal: spacing.sm },
});
