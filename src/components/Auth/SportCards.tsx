import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { Sport } from '../../domain/documents/types';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Field, Icon, Text, Touchable } from '../ui';

const NO_FRAMES: never[] = [];

interface SportCardsProps {
  value: Sport;
  onChange: (sport: Sport) => void;
}

/** The choice of a default sport, each drawn as its surface. */
export function SportCards({ value, onChange }: SportCardsProps) {
  const styles = useStyles();
  return (
    <Field label="Main sport" hint="You can draw for all five at any time.">
      <View role="radiogroup" style={styles.cards}>
        {SPORTS.map(sport => (
          <Touchable
            key={sport}
            role="radio"
            label={SPORT_LABELS[sport]}
            aria-checked={sport === value}
            onPress={() => onChange(sport)}
            style={[styles.card, sport === value && styles.selectedCard]}
          >
            <BoardThumbnail
              board={{ sport, frames: NO_FRAMES }}
              style={styles.surface}
            />
            <Text
              variant="label"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {SPORT_LABELS[sport]}
            </Text>
            {sport === value && (
              <View style={styles.check}>
                <Icon icon={Check} size={14} color="onPrimary" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexBasis: '31%',
    flexGrow: 1,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  selectedCard: { borderColor: colors.primary },
  surface: { height: 56, borderRadius: radii.button - 5 },
  label: { paddingTop: 6, paddingBottom: 2 },
  check: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
