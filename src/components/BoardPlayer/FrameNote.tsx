import { StyleSheet, View } from 'react-native';
import type { Frame } from '../../domain/documents/types';
import type { TextVariant } from '../../theme';
import { spacing } from '../../theme';
import { Text } from '../ui';
import type { Playback } from './usePlayback';
import { usePlaybackFrameIndex } from './usePlaybackFrameIndex';

interface FrameNoteProps {
  frames: readonly Frame[];
  playback: Playback;
  variant?: TextVariant;
}

/** The note of the frame at the playhead. It keeps the height of the longest note, so the board does not resize. */
export function FrameNote({
  frames,
  playback,
  variant = 'caption',
}: FrameNoteProps) {
  const frameIndex = usePlaybackFrameIndex(playback);
  const notes = frames.map(frame => frame.note ?? '');
  const longestNote = notes.reduce(
    (longest, note) => (note.length > longest.length ? note : longest),
    '',
  );
  if (longestNote === '') {
    return null;
  }
  const textProps = {
    variant,
    color: 'onNavy',
    align: 'center',
    maxFontSizeMultiplier: 1.5,
  } as const;
  return (
    <View style={styles.note}>
      <Text aria-hidden {...textProps} style={styles.spacer}>
        {longestNote}
      </Text>
      <View style={styles.overlay}>
        <Text {...textProps}>{notes[frameIndex]}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  spacer: { opacity: 0 },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
