import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchSetup } from '../../domain/documents/types';
import type { Formation } from '../../domain/formations/types';
import { listMatchFormations } from '../../domain/matchDay/matchFormat';
import { getMatchTitle } from '../../domain/matchDay/matchDayEdits';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useEditGuard } from '../../hooks/useEditGuard';
import { MIN_TOUCH_SIZE } from '../../theme';
import { FormationGrid } from '../Board/FormationGrid';
import { Chip, Row, Sheet, Text, Touchable } from '../ui';

interface MatchHeadingProps {
  matchDay: MatchSetup;
  subtitle: string;
  onEditDetails: () => void;
  onSelectFormation: (formation: Formation) => void;
}

/** The opponent and the date, beside the formation's chip. */
export function MatchHeading({
  matchDay,
  subtitle,
  onEditDetails,
  onSelectFormation,
}: MatchHeadingProps) {
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const [isChoosing, setIsChoosing] = useState(false);
  const formations = useMemo(() => listMatchFormations(matchDay), [matchDay]);
  const { sport, surface, formationName } = matchDay;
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
        onPress={() => guardEdit(() => setIsChoosing(true))}
      />
      <Sheet
        title="Formation"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      >
        <FormationGrid
          sport={sport}
          surface={surface}
          formations={formations}
          selectedName={formationName}
          onSelect={formation => {
            onSelectFormation(formation);
            setIsChoosing(false);
          }}
        />
      </Sheet>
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
