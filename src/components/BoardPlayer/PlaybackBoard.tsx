import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Board } from '../../domain/documents/types';
import { getSurfacePalette } from '../../domain/shapes/palette';
import { getSurfaceGeometry } from '../../domain/surfaces/geometry';
import { createCroppedViewport } from '../../domain/surfaces/viewport';
import { formatCount } from '../../domain/text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { PlaybackScene } from './PlaybackScene';
import { SurfaceLayer } from './ShapeLayer';
import type { Playback } from './usePlayback';

interface PlaybackBoardProps {
  board: Board;
  playback: Playback;
  style?: StyleProp<ViewStyle>;
}

/** The board at the playhead, cropped to the area that its frames use. */
export function PlaybackBoard({
  board: { sport, surface, frames },
  playback,
  style,
}: PlaybackBoardProps) {
  const { size, onLayout } = useLayoutSize();
  const geometry = useMemo(
    () => getSurfaceGeometry(sport, surface),
    [sport, surface],
  );
  const viewport = useMemo(
    () =>
      size &&
      createCroppedViewport(
        geometry,
        size,
        frames.flatMap(frame => frame.items),
      ),
    [frames, geometry, size],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Board with ${formatCount(frames.length, 'frame')}`}
      onLayout={onLayout}
      style={[
        styles.board,
        { backgroundColor: getSurfacePalette(geometry.kind).surround },
        style,
      ]}
    >
      {viewport && (
        <>
          <SurfaceLayer viewport={viewport} />
          <PlaybackScene
            frames={frames}
            timeline={playback.timeline}
            timeMs={playback.timeMs}
            viewport={viewport}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ board: { overflow: 'hidden' } });
