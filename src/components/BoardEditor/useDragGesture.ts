import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { moveCamera, type Camera } from '../../domain/boardInput/camera';
import {
  startDrag,
  updateDrag,
  type Drag,
  type DragContext,
} from '../../domain/boardInput/drag';
import { useStableCallback } from '../../hooks/useStableCallback';

/** A touch that moves less than this many points is a tap. */
export const DRAG_ACTIVATION_DISTANCE = 8;

interface DragGestureOptions {
  context: DragContext;
  isEnabled: boolean;
  camera: SharedValue<Camera>;
  onCameraMoved: (camera: Camera) => void;
  onDrop: (drag: Drag) => void;
}

/** One-finger drags. `drag` follows the finger on the UI thread; React renders only as a drag starts and ends. */
export function useDragGesture({
  context,
  isEnabled,
  camera,
  onCameraMoved,
  onDrop,
}: DragGestureOptions) {
  const drag = useSharedValue<Drag | undefined>(undefined);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const [startedDrag, setStartedDrag] = useState<Drag>();
  const [endedDrag, setEndedDrag] = useState<Drag>();

  const finishDrag = useStableCallback((lastDrag: Drag, isDropped: boolean) => {
    if (isDropped) {
      onDrop(lastDrag);
    }
    setStartedDrag(undefined);
    setEndedDrag(lastDrag);
  });

  // The token stays under `drag` until the edit has rendered, or it would flash at its old position.
  useEffect(() => {
    scheduleOnUI(() => {
      if (drag.get()?.isEnded) {
        drag.set(undefined);
      }
    });
  }, [drag, endedDrag]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('board-drag')
        .enabled(isEnabled)
        .maxPointers(1)
        .minDistance(DRAG_ACTIVATION_DISTANCE)
        .onBegin(({ x, y }) => {
          touchStart.set({ x, y });
        })
        .onStart(({ x, y }) => {
          const firstDrag = updateDrag(
            context,
            startDrag(context, touchStart.get()),
            { x, y },
          );
          drag.set(firstDrag);
          if (firstDrag.itemId !== undefined) {
            scheduleOnRN(setStartedDrag, firstDrag);
          }
        })
        .onUpdate(({ x, y }) => {
          const previous = drag.get();
          if (previous?.kind === 'pan') {
            camera.set(
              moveCamera(
                camera.get(),
                context.viewport,
                previous.touch,
                { x, y },
                1,
              ),
            );
          }
          drag.set(previous && updateDrag(context, previous, { x, y }));
        })
        .onEnd((_, isDropped) => {
          const lastDrag = drag.get();
          if (!lastDrag) {
            return;
          }
          if (lastDrag.kind === 'pan' && camera.get().scale > 1) {
            scheduleOnRN(onCameraMoved, camera.get());
          }
          drag.set({ ...lastDrag, isEnded: true });
          scheduleOnRN(finishDrag, lastDrag, isDropped);
        }),
    [camera, context, drag, finishDrag, isEnabled, onCameraMoved, touchStart],
  );

  return { dragGesture, drag, startedDrag };
}
