import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { isToken } from '../../domain/board/items';
import type { BoardItem, Frame } from '../../domain/documents/types';
import { sampleTrack } from '../../domain/playback/sampleTimeline';
import type { Timeline, Track } from '../../domain/playback/types';
import { getCarriedBallOffset } from '../../domain/shapes/ballShapes';
import { sortItemsByLayer } from '../../domain/shapes/frameShapes';
import { projectPoint, type Viewport } from '../../domain/surfaces/viewport';
import { layerStyles, LineLayer } from './ShapeLayer';
import { TokenSprite } from './TokenSprite';
import { usePlaybackFrameIndex } from './usePlaybackFrameIndex';

/** At most the shortest frame duration. */
const CROSSFADE_MS = 200;

interface PlayingTokenProps {
  item: BoardItem;
  track: Track;
  viewport: Viewport;
  timeMs: SharedValue<number>;
}

function hasFades(track: Track): boolean {
  return track.fades.length > 0;
}

function PlayingToken({ item, track, viewport, timeMs }: PlayingTokenProps) {
  const isFading = hasFades(track);
  // A token that never moves or fades does not subscribe to the playhead.
  const isStill = track.moves.length === 0 && !isFading;
  const trackTimeMs = isStill ? undefined : timeMs;
  const offset = getCarriedBallOffset(viewport);
  const style = useAnimatedStyle(() => {
    const pose = sampleTrack(track, trackTimeMs?.get() ?? 0);
    const { x, y } = projectPoint(viewport, pose);
    const transform = [
      { translateX: x + offset.x * pose.carry },
      { translateY: y + offset.y * pose.carry },
    ];
    return isFading ? { transform, opacity: pose.opacity } : { transform };
  });
  return <TokenSprite item={item} viewport={viewport} style={style} />;
}

interface PlaybackSceneProps {
  frames: readonly Frame[];
  timeline: Timeline;
  timeMs: SharedValue<number>;
  viewport: Viewport;
}

function FrameLines({
  frames,
  timeline,
  timeMs,
  viewport,
  frameIndex,
}: PlaybackSceneProps & { frameIndex: number }) {
  const startMs = timeline.frameTimesMs[frameIndex] ?? 0;
  const endMs = timeline.frameTimesMs[frameIndex + 1];
  const style = useAnimatedStyle(() => {
    const getRamp = (rampEndMs: number) =>
      interpolate(
        timeMs.get(),
        [rampEndMs - CROSSFADE_MS, rampEndMs],
        [0, 1],
        'clamp',
      );
    return {
      opacity: getRamp(startMs) - (endMs === undefined ? 0 : getRamp(endMs)),
    };
  });
  const frame = frames[frameIndex];
  return frame ? (
    <Animated.View style={[layerStyles.layer, style]}>
      <LineLayer viewport={viewport} items={frame.items} />
    </Animated.View>
  ) : null;
}

/** Mounts the lines of the current and the next frame only, since each layer is a bitmap of the whole viewport on Android. */
function PlayingLines(props: PlaybackSceneProps) {
  const frameIndex = usePlaybackFrameIndex(props);
  return [frameIndex, frameIndex + 1].map(index => (
    <FrameLines key={index} {...props} frameIndex={index} />
  ));
}

/** Every token that appears in any frame, once, in painting order. */
function listAllTokens(frames: readonly Frame[]): BoardItem[] {
  const tokens = frames.flatMap(frame => frame.items).filter(isToken);
  const tokensById = new Map(tokens.map(token => [token.id, token]));
  return sortItemsByLayer([...tokensById.values()]);
}

/** The lines and tokens of a board at the playhead. */
export const PlaybackScene = memo(function PlaybackScene(
  props: PlaybackSceneProps,
) {
  const { frames, timeline, timeMs, viewport } = props;
  const tokens = useMemo(() => listAllTokens(frames), [frames]);
  return (
    <View aria-hidden style={layerStyles.layer}>
      <PlayingLines {...props} />
      {tokens.map(item => {
        const track = timeline.tracksByItemId[item.id];
        return (
          track && (
            <PlayingToken
              // Reanimated would keep the last opacity of a token whose fades an edit removes.
              key={`${item.id}:${hasFades(track)}`}
              item={item}
              track={track}
              viewport={viewport}
              timeMs={timeMs}
            />
          )
        );
      })}
    </View>
  );
});
