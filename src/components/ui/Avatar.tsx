import { StyleSheet, View } from 'react-native';
import { formatInitials } from '../../domain/text';
import { radii, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

const avatarTones: Tone[] = ['green', 'blue', 'purple', 'yellow', 'pink'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const tone = avatarTones[name.length % avatarTones.length] ?? 'gray';
  const { background, text } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Text
        variant="subheading"
        maxFontSizeMultiplier={1}
        style={{ color: text, fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
