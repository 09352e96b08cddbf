import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { addFrame, moveFrame } from '../../domain/board/frameEdits';
import type { Frame } from '../../domain/documents/types';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createThemedStyles, spacing } from '../../theme';
import { PlayButton } from '../BoardPlayer/PlaybackControls';
import type { Playback } from '../BoardPlayer/usePlayback';
import { IconButton } from '../ui';
import { FRAME_TILE_PITCH, FRAME_TILE_SIZE, FrameTile } from './FrameTile';
import { PlayingFrameMarker } from './PlayingFrameMarker';
import type { BoardEditor } from './useBoardEditor';

/** Long enough that a slow tap still selects the frame. */
const DRAG_HOLD_MS = 350;
const PLAY_BUTTON_SIZE = 48;
const INITIAL_TILE_COUNT = 5;

interface FrameStripProps {
  editor: BoardEditor;
  /** Present while the board plays, or is paused. */
  playback?: Playback;
  onTogglePlayback: () => void;
  /** Runs for a tap on the frame that is already current. */
  onOpenFrame: () => void;
}

/** Play, the frames in order (hold one to drag it), and the button that adds the next frame. */
export function FrameStrip({
  editor,
  playback,
  onTogglePlayback,
  onOpenFrame,
}: FrameStripProps) {
  const styles = useStyles();
  const { board, frameIndex } = editor;
  // An edit can redraw every later thumbnail, which must not delay the board itself.
  // For the same reason the editor opens with the first tiles only.
  const { sport, surface, frames } = useDeferredValue(board, {
    ...board,
    frames: board.frames.slice(0, INITIAL_TILE_COUNT),
  });
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // Frames have no id, so the tiles take new keys after each drag to match their new indexes.
  const [dragCount, setDragCount] = useState(0);

  const scrollToCurrentFrame = useCallback(() => {
    const x = Math.max(0, frameIndex - 1) * FRAME_TILE_PITCH;
    scrollViewRef.current?.scrollTo({ x });
  }, [frameIndex, scrollViewRef]);
  const isEditing = playback === undefined;
  useEffect(() => {
    if (isEditing) {
      scrollToCurrentFrame();
    }
  }, [isEditing, scrollToCurrentFrame]);

  const handlePress = useStableCallback((index: number) =>
    index === frameIndex ? onOpenFrame() : editor.selectFrame(index),
  );
  const handleMove = useStableCallback((fromIndex: number, toIndex: number) => {
    if (fromIndex !== toIndex && board.frames[toIndex]) {
      editor.applyEdit(
        { board: moveFrame(board, fromIndex, toIndex) },
        toIndex,
      );
      setDragCount(dragCount + 1);
    }
  });
  const getKey = useCallback(
    (frame: Frame) => `${dragCount}:${frame.index}`,
    [dragCount],
  );
  const currentIndex = isEditing ? frameIndex : undefined;
  const renderTile = useCallback(
    ({ item }: { item: Frame }) => (
      <FrameTile
        sport={sport}
        surface={surface}
        frame={item}
        isCurrent={item.index === currentIndex}
        onPress={handlePress}
        onMove={handleMove}
      />
    ),
    [currentIndex, handleMove, handlePress, sport, surface],
  );

  return (
    <View style={styles.strip}>
      <PlayButton
        isPlaying={playback?.isPlaying ?? false}
        onPress={onTogglePlayback}
        size={PLAY_BUTTON_SIZE}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToCurrentFrame}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        <Sortable.Grid
          rows={1}
          rowHeight={FRAME_TILE_SIZE.height}
          columnGap={FRAME_TILE_PITCH - FRAME_TILE_SIZE.width}
          data={frames}
          keyExtractor={getKey}
          renderItem={renderTile}
          scrollableRef={scrollViewRef}
          autoScrollDirection="horizontal"
          autoScrollActivationOffset={FRAME_TILE_SIZE.width / 2}
          overDrag="horizontal"
          dragActivationDelay={DRAG_HOLD_MS}
          enableActiveItemSnap={false}
          inactiveItemOpacity={1}
          hapticsEnabled
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
        />
        {playback && (
          <PlayingFrameMarker
            playback={playback}
            scrollViewRef={scrollViewRef}
          />
        )}
      </Animated.ScrollView>
      <IconButton
        label="Add frame"
        icon={Plus}
        onPress={() => editor.applyEdit(addFrame(board), board.frames.length)}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  tiles: { paddingVertical: spacing.xs },
  addButton: {
    width: FRAME_TILE_SIZE.height,
    height: FRAME_TILE_SIZE.height,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
