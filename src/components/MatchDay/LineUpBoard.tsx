import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { useSharedValue } from 'react-native-reanimated';
import {
  getShortName,
  listLineUpItems,
} from '../../domain/matchDay/lineUpDrawing';
import {
  dropMember,
  findDropSpot,
  getMemberAt,
  layOutLineUp,
  type Spot,
} from '../../domain/matchDay/lineUpLayout';
import { isPositionToken } from '../../domain/matchDay/matchFormat';
import { describePosition } from '../../domain/matchDay/squad';
import { buildItemShapes } from '../../domain/shapes/frameShapes';
import { buildSurfaceShapes } from '../../domain/shapes/surfaceShapes';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { ShapeCanvas } from '../Board/ShapeCanvas';
import { ShirtNumber } from '../Teams/ShirtNumber';
import { Column, Icon, Row, Text } from '../ui';
import { DraggableSpot, type SpotDrag } from './DraggableSpot';
import { DragOverlay } from './DragOverlay';
import { PositionToken } from './PositionToken';
import type { LineUp } from './useLineUp';

const POSITION_SIZE = { width: MIN_TOUCH_SIZE + 8, height: MIN_TOUCH_SIZE + 8 };
const MAX_FONT_SCALE = 1.5;

interface LineUpBoardProps {
  lineUp: LineUp;
  width: number;
  /** Shown under the bench, which in a wide window is beside the board. */
  children: ReactNode;
}

/** The formation and the bench. A player is dragged from either onto the other. */
export function LineUpBoard({ lineUp, width, children }: LineUpBoardProps) {
  const { matchDay, squad, canEdit, editSquad, select } = lineUp;
  const styles = useStyles();
  const {
    height: windowHeight,
    fontScale: systemFontScale,
    isWide,
  } = useWindowLayout();
  const fontScale = Math.min(MAX_FONT_SCALE, Math.max(1, systemFontScale));
  const { viewport, bench, seatSize, positionSpots, seatSpots } = useMemo(
    () =>
      layOutLineUp(matchDay, squad, {
        width,
        windowHeight,
        fontScale,
        isWide,
      }),
    [matchDay, squad, width, windowHeight, fontScale, isWide],
  );
  const items = useMemo(
    () => listLineUpItems(matchDay, squad),
    [matchDay, squad],
  );
  const backgroundShapes = useMemo(
    () => [
      ...buildSurfaceShapes(viewport),
      ...buildItemShapes(
        viewport,
        items,
        'screen',
        item => !isPositionToken(item),
      ),
    ],
    [viewport, items],
  );
  const spots = [...positionSpots, ...seatSpots];
  const [liftedSpot, setLiftedSpot] = useState<Spot>();
  const liftedMember = liftedSpot && getMemberAt(squad, liftedSpot);
  const drag: SpotDrag = {
    point: useSharedValue({ x: 0, y: 0 }),
    onStart(spot) {
      HapticFeedback.trigger('selection');
      setLiftedSpot(spot);
    },
    onEnd(from, point) {
      const to = point && findDropSpot(spots, point);
      setLiftedSpot(undefined);
      if (to) {
        HapticFeedback.trigger('impactLight');
        editSquad(current => dropMember(current, from, to));
      }
    },
  };
  const getSpotProps = (spot: Spot) => ({
    spot,
    drag: canEdit && getMemberAt(squad, spot) ? drag : undefined,
    isLifted: spot.kind === liftedSpot?.kind && spot.index === liftedSpot.index,
  });

  function renderPosition(spot: Spot) {
    const position = squad.positions[spot.index];
    const token = items.find(({ id }) => id === position?.token.id);
    return (
      position &&
      token && (
        <DraggableSpot
          key={token.id}
          {...getSpotProps(spot)}
          size={POSITION_SIZE}
          label={describePosition(position)}
          onPress={select && (() => select({ kind: 'position', position }))}
        >
          <PositionToken
            token={token}
            viewport={viewport}
            isVacant={!!select && !position.member}
          />
        </DraggableSpot>
      )
    );
  }

  function renderSeat(spot: Spot) {
    const member = getMemberAt(squad, spot);
    return (
      (member || select) && (
        <DraggableSpot
          key={spot.index}
          {...getSpotProps(spot)}
          size={seatSize}
          label={member ? `Substitute: ${member.name}` : 'Add a substitute'}
          onPress={
            select &&
            (() =>
              select(member ? { kind: 'member', member } : { kind: 'bench' }))
          }
          style={[styles.seat, !member && styles.emptySeat]}
        >
          {member ? (
            <ShirtNumber player={member} />
          ) : (
            <Icon icon={Plus} color="textSecondary" />
          )}
          <Text
            variant="caption"
            color={member ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {member ? getShortName(member, squad) : 'Add'}
          </Text>
        </DraggableSpot>
      )
    );
  }

  const dragHint = canEdit && squad.subs.length > 0 && 'Drag a player to swap';
  const headingFrame = {
    left: bench.x,
    top: bench.y,
    width: bench.width,
    height: bench.headingHeight,
  };
  const benchBottom =
    Math.max(...seatSpots.map(({ y }) => y)) + seatSize.height / 2;
  return (
    <View style={{ minHeight: viewport.height }}>
      <View aria-hidden style={styles.surface}>
        <ShapeCanvas size={viewport} shapes={backgroundShapes} />
      </View>
      {positionSpots.map(renderPosition)}
      <Row style={[styles.heading, headingFrame]}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          Substitutes
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.hint}
        >
          {squad.subs.length === 0 ? 'None yet' : dragHint}
        </Text>
      </Row>
      {seatSpots.map(renderSeat)}
      <Column
        gap="lg"
        style={{ marginLeft: bench.x, marginTop: benchBottom + spacing.lg }}
      >
        {children}
      </Column>
      {liftedMember && (
        <DragOverlay member={liftedMember} point={drag.point} spots={spots} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    position: 'absolute',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  heading: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
  hint: { flexShrink: 1 },
  seat: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  emptySeat: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
}));
