import ImageIcon from 'lucide-react-native/icons/image';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BoardLegend } from '../../components/Board/BoardLegend';
import { FrameNote } from '../../components/BoardPlayer/FrameNote';
import { PlaybackBoard } from '../../components/BoardPlayer/PlaybackBoard';
import {
  LoopButton,
  PlayButton,
  SpeedButton,
} from '../../components/BoardPlayer/PlaybackControls';
import { Scrubber } from '../../components/BoardPlayer/Scrubber';
import { ShareFrameSheet } from '../../components/BoardPlayer/ShareFrameSheet';
import { usePlayback } from '../../components/BoardPlayer/usePlayback';
import { IconButton, Row, Screen, ScreenHeader } from '../../components/ui';
import type { Exercise } from '../../domain/documents/types';
import {
  findFrameIndex,
  findStepTimeMs,
} from '../../domain/playback/sampleTimeline';
import { useServices } from '../../hooks/useServices';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

const PLAY_BUTTON_SIZE = 60;
const SIDE_PANEL_WIDTH = 280;

/** A board at full size for showing players, step by step or in one go. The screen stays awake. */
export function Presentation({ exercise }: { exercise: Exercise }) {
  const { keepAwake } = useServices();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const playback = usePlayback(exercise.frames);
  const { timeline, timeMs, isPlaying, play, pause, seek } = playback;
  const [sharedFrameIndex, setSharedFrameIndex] = useState<number>();

  useEffect(() => keepAwake.acquire(), [keepAwake]);

  function shareFrame() {
    pause();
    setSharedFrameIndex(findFrameIndex(timeline.frameTimesMs, timeMs.get()));
  }

  const header = (
    <ScreenHeader
      title={exercise.title}
      isModal
      actions={
        <IconButton
          label="Share this frame as an image"
          icon={ImageIcon}
          onPress={shareFrame}
        />
      }
    />
  );
  return (
    <Screen>
      {!isLandscape && header}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <PlaybackBoard
          board={exercise}
          playback={playback}
          style={[
            styles.board,
            isLandscape && {
              marginTop: insets.top,
              marginBottom: insets.bottom,
            },
          ]}
        />
        <View
          style={[
            isLandscape ? styles.sidePanel : styles.bottomPanel,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {isLandscape && header}
          <ScrollView contentContainerStyle={styles.explanation}>
            <FrameNote
              frames={exercise.frames}
              playback={playback}
              variant="heading"
            />
            <View style={styles.legend}>
              <BoardLegend board={exercise} />
            </View>
          </ScrollView>
          {timeline.durationMs > 0 && (
            <View style={styles.controls}>
              <Row>
                <Scrubber playback={playback} />
              </Row>
              <View style={styles.buttons}>
                <SpeedButton playback={playback} />
                <IconButton
                  label="Previous step"
                  icon={SkipBack}
                  onPress={() =>
                    seek(findStepTimeMs(timeline, timeMs.get(), -1))
                  }
                />
                <PlayButton
                  isPlaying={isPlaying}
                  onPress={isPlaying ? pause : play}
                  size={PLAY_BUTTON_SIZE}
                />
                <IconButton
                  label="Next step"
                  icon={SkipForward}
                  onPress={() =>
                    play(findStepTimeMs(timeline, timeMs.get(), 1))
                  }
                />
                <LoopButton playback={playback} />
              </View>
            </View>
          )}
        </View>
      </View>
      {sharedFrameIndex !== undefined && (
        <ShareFrameSheet
          board={exercise}
          frameIndex={sharedFrameIndex}
          title={exercise.title}
          onClose={() => setSharedFrameIndex(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  board: { flex: 1 },
  bottomPanel: { maxHeight: '50%' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  explanation: { flexGrow: 1, justifyContent: 'center' },
  legend: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  controls: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
