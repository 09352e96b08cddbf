import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  applyCamera,
  moveCamera,
  UNZOOMED_CAMERA,
} from '../../domain/boardInput/camera';
import type { Viewport } from '../../domain/surfaces/viewport';

/**
 * Zoom and pan. During a gesture `style` transforms the drawn board on the UI thread;
 * when it ends, `viewport` changes and the board is drawn again, sharp at the new scale.
 */
export function useCamera(baseViewport: Viewport) {
  const [drawnCamera, setDrawnCamera] = useState(UNZOOMED_CAMERA);
  const camera = useSharedValue(UNZOOMED_CAMERA);
  const lastFocus = useSharedValue({ x: 0, y: 0 });
  const viewport = useMemo(
    () => applyCamera(baseViewport, drawnCamera),
    [baseViewport, drawnCamera],
  );

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('board-pinch')
        .onStart(event => {
          lastFocus.set({ x: event.focalX, y: event.focalY });
        })
        .onChange(event => {
          // The focal point jumps to the remaining finger when the other one lifts.
          if (event.numberOfPointers < 2) {
            return;
          }
          const focus = { x: event.focalX, y: event.focalY };
          camera.set(
            moveCamera(
              camera.get(),
              baseViewport,
              lastFocus.get(),
              focus,
              event.scaleChange,
            ),
          );
          lastFocus.set(focus);
        })
        .onEnd(() => {
          scheduleOnRN(setDrawnCamera, camera.get());
        }),
    [baseViewport, camera, lastFocus],
  );

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    const relativeScale = scale / drawnCamera.scale;
    // A transform scales about the view's center, and a camera about its corner.
    const calculateShift = (
      offset: number,
      drawnOffset: number,
      extent: number,
    ) =>
      offset - drawnOffset * relativeScale + ((relativeScale - 1) * extent) / 2;
    return {
      transform: [
        { translateX: calculateShift(x, drawnCamera.x, baseViewport.width) },
        { translateY: calculateShift(y, drawnCamera.y, baseViewport.height) },
        { scale: relativeScale },
      ],
    };
  });

  return { viewport, camera, setDrawnCamera, pinchGesture, style };
}
