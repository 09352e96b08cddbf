import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { adaptSurface, convertBoard } from '../../domain/board/convertBoard';
import { countPlayers } from '../../domain/board/suggestTitle';
import { isDeepEqual } from '../../domain/documents/content';
import type { Sport, Surface } from '../../domain/documents/types';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import {
  calculateAreaPerPlayer,
  getSurfaceGeometry,
  MAX_GRID_SIDE_METERS,
  MIN_GRID_SIDE_METERS,
} from '../../domain/surfaces/geometry';
import { usePreference } from '../../hooks/usePreference';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Banner, Button, Row, Sheet, Stepper, Text, Touchable } from '../ui';
import { HockeyChoices, SportChoices } from './SurfaceChoices';
import type { BoardEditor } from './useBoardEditor';
import { useSheetExit } from './useSheetExit';

const VIEWS = [
  { view: 'full', label: 'Full' },
  { view: 'half', label: 'Half' },
  { view: 'grid', label: 'Grid' },
] as const;

interface SurfaceSheetProps {
  editor: BoardEditor;
  canChangeSport: boolean;
  /** Offered in place of changing a locked sport. */
  onDuplicateAsSport?: () => void;
  onClose: () => void;
}

/** Chooses the sport, the hockey surface and the view. The choice is applied, as one edit, when the sheet closes. */
export function SurfaceSheet({
  editor,
  canChangeSport,
  onDuplicateAsSport,
  onClose,
}: SurfaceSheetProps) {
  const styles = useStyles();
  const { board } = editor;
  const [hockeyVariant, setHockeyVariant] = usePreference('hockeyVariant');
  const [sport, setSport] = useState(board.sport);
  const [surface, setSurface] = useState<Surface>(board.surface ?? {});
  const { close, sheetProps } = useSheetExit(onClose, () => {
    if (sport !== board.sport || !isDeepEqual(surface, board.surface ?? {})) {
      editor.applyEdit({ board: convertBoard(board, sport, surface) });
    }
  });
  const geometry = getSurfaceGeometry(sport, surface);
  const area = calculateAreaPerPlayer(geometry, countPlayers(board));
  const sideProps = {
    min: MIN_GRID_SIDE_METERS,
    max: MAX_GRID_SIDE_METERS,
    unit: 'm',
    style: styles.side,
  } as const;

  function selectSport(nextSport: Sport) {
    setSport(nextSport);
    setSurface(adaptSurface(surface, nextSport, hockeyVariant));
  }

  return (
    <Sheet
      {...sheetProps}
      title={canChangeSport ? 'Sport and surface' : 'Surface'}
      footer={<Button label="Done" onPress={close} />}
    >
      {canChangeSport && (
        <SportChoices sports={SPORTS} value={sport} onChange={selectSport} />
      )}
      {!canChangeSport && onDuplicateAsSport && (
        <Banner
          icon={Lock}
          message={`Saved as ${SPORT_LABELS[sport].toLowerCase()}. For another sport, make a copy.`}
          action={{
            label: 'Duplicate',
            onPress: () => close(onDuplicateAsSport),
          }}
        />
      )}
      {sport === 'hockey' && (
        <HockeyChoices
          value={surface.variant}
          onChange={variant => {
            setHockeyVariant(variant);
            setSurface({ ...surface, variant });
          }}
        />
      )}
      <Row gap="sm">
        {VIEWS.map(({ view, label }) => (
          <Touchable
            key={view}
            label={label}
            role="radio"
            aria-checked={view === geometry.view}
            onPress={() => setSurface({ ...surface, view })}
            style={[styles.view, view === geometry.view && styles.selectedView]}
          >
            <BoardThumbnail
              board={{ sport, surface: { ...surface, view }, frames: [] }}
              style={styles.thumbnail}
            />
            <Text variant="label" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {geometry.view === 'grid' && (
        <>
          <Row gap="sm" style={styles.sides}>
            <Stepper
              {...sideProps}
              label="Length"
              value={geometry.length}
              onChange={lengthMeters =>
                setSurface({ ...surface, lengthMeters })
              }
            />
            <Stepper
              {...sideProps}
              label="Width"
              value={geometry.width}
              onChange={widthMeters => setSurface({ ...surface, widthMeters })}
            />
          </Row>
          <Text color="textSecondary" align="center">
            {area === undefined
              ? 'Add players to see the area for each.'
              : `${area} m² per player`}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedView: { borderColor: colors.accent },
  thumbnail: { height: 110, borderRadius: radii.input },
  sides: { flexWrap: 'wrap', alignItems: 'flex-start' },
  side: { flexGrow: 1, flexBasis: 160 },
}));
