import { useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Sport } from '../../domain/documents/types';
import { spacing, useTheme } from '../../theme';
import { Text } from '../ui';
import { HeroBoard } from './HeroBoard';
import { Logo } from './Logo';

export const MAX_FORM_WIDTH = 460;

/** The navy that lies between the board and the title keeps the title's contrast. */
const TITLE_BACKDROP_OPACITY = 0.72;

interface NavyFadeProps {
  topOpacity: number;
  bottomOpacity: number;
  style: ViewStyle;
}

function NavyFade({ topOpacity, bottomOpacity, style }: NavyFadeProps) {
  const { navy } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={navy} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={navy} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export interface HeroProps {
  sport?: Sport;
  /** The logo is shown when it is omitted. */
  title?: string;
  subtitle: string;
}

/** A title over an animated board. It takes the free height of its parent. */
export function Hero({ sport = 'football', title, subtitle }: HeroProps) {
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.board}>
        <HeroBoard sport={sport} />
      </View>
      <NavyFade topOpacity={1} bottomOpacity={0} style={styles.topFade} />
      <NavyFade
        topOpacity={0}
        bottomOpacity={TITLE_BACKDROP_OPACITY}
        style={styles.titleFade}
      />
      <View>
        <NavyFade
          topOpacity={TITLE_BACKDROP_OPACITY}
          bottomOpacity={1}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.texts}>
          {title ? (
            <Text
              role="heading"
              variant="title"
              color="onNavy"
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          ) : (
            <Logo />
          )}
          <Text
            color="onNavySecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // A short hero cuts the board off, because a scaled one would be crowded.
  board: { ...StyleSheet.absoluteFill, minHeight: 280 },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0, height: 28 },
  titleFade: { height: 72 },
  texts: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingBottom: 20,
  },
  subtitle: { fontSize: 16 },
});
