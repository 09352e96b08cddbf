import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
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
  const { hasLargeText } = useWindowLayout();
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Glyph size={18} color={text} />
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <Text
          style={[
            styles.message,
            !hasLargeText && styles.content,
            { color: text },
          ]}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            style={[styles.action, !hasLargeText && styles.inlineAction]}
          >
            <Text variant="subheading" align="right" style={{ color: text }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  inlineAction: { maxWidth: '40%' },
  message: { paddingVertical: spacing.md, fontSize: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
