import { useMemo } from 'react';
import { View } from 'react-native';
import type { Board, Sport, Surface } from '../../domain/documents/types';
import {
  buildFormationSlots,
  type TeamType,
} from '../../domain/formations/formations';
import type { Formation } from '../../domain/formations/types';
import { getSurfaceGeometry } from '../../domain/surfaces/geometry';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { BoardThumbnail } from './BoardThumbnail';

interface FormationGridProps {
  sport: Sport;
  surface?: Surface;
  formations: readonly Formation[];
  team?: TeamType;
  selectedName?: string;
  onSelect: (formation: Formation) => void;
}

function buildPreviewBoard(
  sport: Sport,
  variant: Surface['variant'],
  formation: Formation,
  team: TeamType,
): Board {
  const surface: Surface = {
    variant,
    view: formation.phase === 'lineUp' ? 'full' : 'half',
  };
  const geometry = getSurfaceGeometry(sport, surface);
  const items = buildFormationSlots(geometry, formation, team, 'teamSheet').map(
    (slot, index) => ({ ...slot, id: String(index) }),
  );
  return { sport, surface, frames: [{ index: 0, durationMs: 1000, items }] };
}

/** A tile with a drawing for each formation. */
export function FormationGrid({
  sport,
  surface,
  formations,
  team = 'playerA',
  selectedName,
  onSelect,
}: FormationGridProps) {
  const styles = useStyles();
  const variant = surface?.variant;
  const tiles = useMemo(
    () =>
      formations.map(formation => ({
        formation,
        board: buildPreviewBoard(sport, variant, formation, team),
      })),
    [sport, variant, formations, team],
  );
  return (
    <View style={styles.grid}>
      {tiles.map(({ formation, board }) => (
        <Touchable
          key={formation.name}
          label={formation.name}
          aria-selected={formation.name === selectedName}
          onPress={() => onSelect(formation)}
          style={[
            styles.tile,
            formation.name === selectedName && styles.selected,
          ]}
        >
          <BoardThumbnail board={board} style={styles.drawing} />
          <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
            {formation.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  tile: {
    width: '33.33%',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.primary },
  drawing: { aspectRatio: 0.95, borderRadius: radii.input },
}));
