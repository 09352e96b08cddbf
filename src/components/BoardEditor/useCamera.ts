import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  applyCamera,
  measurePinch,
  moveCamera,
  type Pinch,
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
  const lastPinch = useSharedValue<Pinch | undefined>(undefined);
  const viewport = useMemo(
    () => applyCamera(baseViewport, drawnCamera),
    [baseViewport, drawnCamera],
  );

  // Unlike a pinch gesture, this also pans with two fingers that stay the same distance apart.
  const pinchGesture = useMemo(
    () =>
      Gesture.Manual()
        .onTouchesDown(({ allTouches }, stateManager) => {
          lastPinch.set(measurePinch(allTouches));
          if (allTouches.length > 1) {
            stateManager.activate();
          }
        })
        .onTouchesMove(({ allTouches }) => {
          const previous = lastPinch.get();
          const pinch = measurePinch(allTouches);
          if (previous && pinch) {
            camera.set(
              moveCamera(
                camera.get(),
                baseViewport,
                previous.focus,
                pinch.focus,
                pinch.span / previous.span,
              ),
            );
            lastPinch.set(pinch);
          }
        })
        .onTouchesUp((_, stateManager) => {
          if (lastPinch.get()) {
            stateManager.end();
          } else {
            stateManager.fail();
          }
        })
        .onEnd(() => {
          lastPinch.set(undefined);
          scheduleOnRN(setDrawnCamera, camera.get());
        }),
    [baseViewport, camera, lastPinch],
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
