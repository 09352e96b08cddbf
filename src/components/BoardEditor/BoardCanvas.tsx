import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isBoardEmpty } from '../../domain/board/frameEdits';
import { isLineMissingBall } from '../../domain/board/lineEdits';
import { applyDrag, isTapLike } from '../../domain/boardInput/applyDrag';
import { createDragContext, type Drag } from '../../domain/boardInput/drag';
import { interpretTap } from '../../domain/boardInput/interpretTap';
import { getSurfacePalette } from '../../domain/shapes/palette';
import { getSurfaceGeometry, type Point } from '../../domain/surfaces/geometry';
import { createViewport, type Size } from '../../domain/surfaces/viewport';
import { formatCount } from '../../domain/text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStableCallback } from '../../hooks/useStableCallback';
import { showFlash } from '../../services/flashMessage';
import { PlaybackScene } from '../BoardPlayer/PlaybackScene';
import { SurfaceLayer } from '../BoardPlayer/ShapeLayer';
import type { Playback } from '../BoardPlayer/usePlayback';
import { EditingScene } from './EditingScene';
import { EmptyBoardHint } from './EmptyBoardHint';
import type { BoardEditor } from './useBoardEditor';
import { useCamera } from './useCamera';
import { DRAG_ACTIVATION_DISTANCE, useDragGesture } from './useDragGesture';

const MAX_TAP_DURATION_MS = 2000;
const BOARD_ACTIONS = [{ name: 'add', label: 'Add at the centre' }];

interface BoardCanvasProps {
  editor: BoardEditor;
  /** Shown in place of the current frame. A tap then calls `onStopPlayback`. */
  playback?: Playback;
  onStopPlayback: () => void;
  onRequestText: (point: Point) => void;
}

function SizedCanvas({
  editor,
  playback,
  onStopPlayback,
  onRequestText,
  size,
}: BoardCanvasProps & { size: Size }) {
  const { board, frame, frameIndex, tool, selectedItem } = editor;
  const { sport, surface } = board;
  const baseViewport = useMemo(
    () => createViewport(getSurfaceGeometry(sport, surface), size),
    [size, sport, surface],
  );
  const { viewport, camera, setDrawnCamera, pinchGesture, style } =
    useCamera(baseViewport);
  const scope = { board, frameIndex, viewport, tool };

  const handleTap = useStableCallback((touch: Point) => {
    if (playback) {
      onStopPlayback();
      return;
    }
    const outcome = interpretTap(scope, touch, selectedItem);
    if (outcome.kind === 'select') {
      editor.selectItem(outcome.itemId);
    } else if (outcome.kind === 'edit') {
      editor.applyEdit(outcome.result);
    } else {
      onRequestText(outcome.point);
    }
  });

  function handleDrop(drag: Drag) {
    if (isTapLike(drag)) {
      handleTap(drag.touchStart);
      return;
    }
    const result = applyDrag(scope, drag);
    editor.applyEdit(result);
    const editedFrame = result.board.frames[frameIndex];
    if (
      result.itemId &&
      editedFrame &&
      isLineMissingBall(editedFrame, result.itemId)
    ) {
      showFlash({
        type: 'info',
        message:
          'That player has no ball here, so the line shows an option and will not play.',
      });
    }
  }

  const context = useMemo(
    () => createDragContext(viewport, frame, tool, selectedItem),
    [frame, selectedItem, tool, viewport],
  );
  const { dragGesture, drag, startedDrag } = useDragGesture({
    context,
    isEnabled: !playback,
    camera,
    onCameraMoved: setDrawnCamera,
    onDrop: handleDrop,
  });
  const gesture = useMemo(() => {
    const tapGesture = Gesture.Tap()
      .withTestId('board-tap')
      .maxDistance(DRAG_ACTIVATION_DISTANCE * 2)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd(({ x, y }, isTap) => {
        if (isTap) {
          scheduleOnRN(handleTap, { x, y });
        }
      });
    return Gesture.Race(
      Gesture.Simultaneous(pinchGesture, dragGesture),
      tapGesture,
    );
  }, [dragGesture, handleTap, pinchGesture]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, style]}>
          <View
            accessible
            role="img"
            aria-label={`Board, frame ${frameIndex + 1}, ${formatCount(frame.items.length, 'item')}`}
            accessibilityActions={BOARD_ACTIONS}
            onAccessibilityAction={() =>
              handleTap({ x: size.width / 2, y: size.height / 2 })
            }
            style={StyleSheet.absoluteFill}
          >
            <SurfaceLayer viewport={viewport} />
          </View>
          {playback ? (
            <PlaybackScene
              frames={board.frames}
              timeline={playback.timeline}
              timeMs={playback.timeMs}
              viewport={viewport}
            />
          ) : (
            <EditingScene
              editor={editor}
              viewport={viewport}
              drag={drag}
              startedDrag={startedDrag}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** The board that a coach draws on. It fills the free space of its parent. */
export function BoardCanvas(props: BoardCanvasProps) {
  const { size, onLayout } = useLayoutSize();
  const { kind, board, tool } = props.editor;
  return (
    <View
      testID="board"
      onLayout={onLayout}
      style={[
        styles.canvas,
        { backgroundColor: getSurfacePalette(kind).surround },
      ]}
    >
      {/* The key resets the zoom when the device rotates or the surface changes. */}
      {size && (
        <SizedCanvas
          key={`${size.width}:${kind}:${board.surface?.view}`}
          {...props}
          size={size}
        />
      )}
      {isBoardEmpty(board) && <EmptyBoardHint tool={tool} />}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
