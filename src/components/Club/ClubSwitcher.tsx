import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveClub } from '../../hooks/useActiveClub';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { ClubSwitcherSheet } from './ClubSwitcherSheet';

/** The active club's name, as the `overline` of a `TabHeader`. */
export function ClubSwitcher() {
  const clubName = useActiveClub()?.name;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${clubName}, switch club`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {clubName}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      <ClubSwitcherSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** The touch area extends this far over the title under it. */
const TITLE_OVERLAP = 22;

const styles = StyleSheet.create({
  button: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: TITLE_OVERLAP,
    marginBottom: -TITLE_OVERLAP,
  },
  name: { flexShrink: 1, fontSize: 14 },
});
