import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import type { MatchSetup } from '../../domain/documents/types';
import { getMatchTitle } from '../../domain/matchDay/matchDayEdits';
import { useClubAccess } from '../../hooks/useClubAccess';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Chip, Row, Text, Touchable } from '../ui';

interface MatchHeadingProps {
  matchDay: MatchSetup;
  subtitle: string;
  onEditDetails: () => void;
  onEditFormation: () => void;
}

/** The opponent and the date, beside the formation's chip. */
export function MatchHeading({
  matchDay,
  subtitle,
  onEditDetails,
  onEditFormation,
}: MatchHeadingProps) {
  const { isViewer } = useClubAccess();
  const { formationName } = matchDay;
  const title = getMatchTitle(matchDay);
  const texts = (
    <>
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {subtitle}
      </Text>
    </>
  );
  if (isViewer) {
    return (
      <Row isWrapping>
        <View style={styles.texts}>{texts}</View>
        {!!formationName && <Chip label={formationName} />}
      </Row>
    );
  }
  return (
    <Row isWrapping>
      <Touchable
        label={`Edit details: ${title}, ${subtitle}`}
        onPress={onEditDetails}
        style={styles.texts}
      >
        {texts}
      </Touchable>
      <Chip
        label={formationName ?? 'Formation'}
        accessibilityLabel={`Formation: ${formationName ?? 'none'}`}
        trailingIcon={ChevronDown}
        onPress={onEditFormation}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    minHeight: MIN_TOUCH_SIZE,
  },
});
