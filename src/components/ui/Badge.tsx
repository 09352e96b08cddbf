import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import type { IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'gray', icon: Glyph }: BadgeProps) {
  const { background, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Glyph && <Glyph size={13} color={text} />}
      <Text
        variant="captionBold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
