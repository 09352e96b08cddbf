import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { describeItem } from '../../domain/board/describeItem';
import {
  findItem,
  getEndPoint,
  isLine,
  isSamePoint,
  isToken,
} from '../../domain/board/items';
import { getCurvePoint, getLineCurve } from '../../domain/board/lines';
import type { Drag } from '../../domain/boardInput/drag';
import { isLineTool } from '../../domain/boardInput/tools';
import type { BoardItem, Frame } from '../../domain/documents/types';
import { sortItemsByLayer } from '../../domain/shapes/frameShapes';
import { projectLine } from '../../domain/shapes/lineShapes';
import { projectPoint, type Viewport } from '../../domain/surfaces/viewport';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MIN_TOUCH_SIZE } from '../../theme';
import { layerStyles, LineLayer } from '../BoardPlayer/ShapeLayer';
import { DragOverlay } from './DragOverlay';
import { EditableToken } from './EditableToken';
import { LINE_ACTIONS, performItemAction } from './itemActions';
import { LiveLine } from './LiveLine';
import { PreviousFrameLayer } from './PreviousFrameLayer';
import type { BoardEditor } from './useBoardEditor';

/** The lines that change shape during `drag`: the dragged line, or those with an end on the dragged token. */
function listDraggedLines(frame: Frame, drag: Drag | undefined) {
  const draggedItem = findItem(frame, drag?.itemId);
  if (!drag || !draggedItem) {
    return [];
  }
  if (isLine(draggedItem)) {
    return [
      {
        item: draggedItem,
        isStartMoved: drag.kind === 'moveShape',
        isEndMoved: drag.kind !== 'bendLine',
      },
    ];
  }
  return frame.items
    .filter(isLine)
    .map(item => ({
      item,
      isStartMoved:
        item.sourceItemId === draggedItem.id && isSamePoint(item, draggedItem),
      isEndMoved:
        item.targetItemId === draggedItem.id &&
        isSamePoint(getEndPoint(item), draggedItem),
    }))
    .filter(({ isStartMoved, isEndMoved }) => isStartMoved || isEndMoved);
}

interface EditingSceneProps {
  editor: BoardEditor;
  viewport: Viewport;
  drag: SharedValue<Drag | undefined>;
  /** The drag of an item that is in progress, as it started. */
  startedDrag?: Drag;
}

/** The current frame's items, with the selection and what is being dragged or drawn. */
export function EditingScene({
  editor,
  viewport,
  drag,
  startedDrag,
}: EditingSceneProps) {
  const { board, frame, frameIndex, tool, selectedItem, kind } = editor;
  const previousFrame = board.frames[frameIndex - 1];
  const draggedLines = useMemo(
    () => listDraggedLines(frame, startedDrag),
    [frame, startedDrag],
  );
  const hiddenItemIds = useMemo(
    () =>
      draggedLines.length > 0
        ? draggedLines.map(({ item }) => item.id)
        : undefined,
    [draggedLines],
  );
  const performAction = useStableCallback(
    (item: BoardItem, actionName: string) =>
      performItemAction(editor, viewport, item, actionName),
  );

  return (
    <>
      {previousFrame && (
        <PreviousFrameLayer
          viewport={viewport}
          frame={frame}
          previousFrame={previousFrame}
        />
      )}
      <LineLayer
        viewport={viewport}
        items={frame.items}
        hiddenItemIds={hiddenItemIds}
      />
      {(isLineTool(tool) || draggedLines.length > 0) && (
        <View aria-hidden style={layerStyles.layer}>
          <Svg width={viewport.width} height={viewport.height}>
            {isLineTool(tool) && (
              <LiveLine viewport={viewport} drag={drag} lineStyle={tool} />
            )}
            {draggedLines.map(({ item, ...movedEnds }) => (
              <LiveLine
                key={item.id}
                viewport={viewport}
                drag={drag}
                lineStyle={item.lineStyle ?? 'pass'}
                draggedLine={{
                  line: projectLine(item, frame.items, viewport),
                  ...movedEnds,
                }}
              />
            ))}
          </Svg>
        </View>
      )}
      {frame.items
        .filter(item => !isToken(item))
        .map(item => {
          const { x, y } = projectPoint(
            viewport,
            getCurvePoint(getLineCurve(item), 0.5),
          );
          return (
            <View
              key={item.id}
              accessible
              role="button"
              aria-label={`${describeItem(kind, item)} on the board`}
              accessibilityActions={LINE_ACTIONS}
              onAccessibilityTap={() => performAction(item, 'activate')}
              onAccessibilityAction={event =>
                performAction(item, event.nativeEvent.actionName)
              }
              style={[styles.shapeElement, { left: x, top: y }]}
            />
          );
        })}
      {sortItemsByLayer(frame.items.filter(isToken)).map(item => (
        <EditableToken
          key={item.id}
          item={item}
          viewport={viewport}
          isSelected={item === selectedItem}
          drag={drag}
          onAction={performAction}
        />
      ))}
      <DragOverlay
        drag={drag}
        viewport={viewport}
        selectedItem={selectedItem}
        draggedItem={findItem(frame, startedDrag?.itemId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  /** Lines and zones share one drawing, so each has an invisible element for screen readers. */
  shapeElement: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
});
