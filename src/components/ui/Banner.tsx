import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '../../theme';
import type { IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  /** A `red` banner is announced as an alert. */
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

/** A notice or an error that stays in the flow of a screen or sheet. */
export function Banner({
  message,
  tone = 'gray',
  icon: Glyph = Info,
  action,
}: BannerProps) {
  const { background, text } = useTheme().tones[tone];
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Glyph size={18} color={text} />
      <Text style={[styles.message, { color: text }]}>{message}</Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="subheading" align="right" style={{ color: text }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
