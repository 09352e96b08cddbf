import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radii, shadows, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';

/** A small tactics board, with `icon` pinned to its corner. */
export function EmptyDrawing({ icon }: { icon: IconComponent }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={184} height={120} viewBox="0 0 184 120">
        <Rect width={184} height={120} rx={18} fill={tones.green.background} />
        <G fill="none" stroke={tones.green.text} strokeWidth={1.5}>
          <Path
            opacity={0.3}
            d="M12 12H172V108H12Z M92 12V108 M12 36H36V84H12 M172 36H148V84H172 M76 60a16 16 0 1 0 32 0a16 16 0 1 0-32 0"
          />
          <G strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            <Path d="M58 76Q76 34 122 36" strokeDasharray="5 6" />
            <Path d="M119 30L127 36L119 42" />
          </G>
        </G>
        <G stroke={colors.white} strokeWidth={2}>
          <Circle cx={52} cy={86} r={9} fill={colors.teamA} />
          <Circle cx={142} cy={36} r={9} fill={colors.teamA} />
          <Circle cx={114} cy={70} r={9} fill={colors.teamB} />
        </G>
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors.primary }]}>
        <Icon icon={icon} size={22} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -12,
    bottom: -12,
    padding: 13,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
});
