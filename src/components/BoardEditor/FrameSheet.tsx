import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Copy from 'lucide-react-native/icons/copy';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditResult } from '../../domain/board/editResult';
import {
  addFrame,
  duplicateFrame,
  MAX_FRAME_DURATION_MS,
  MAX_FRAME_NOTE_LENGTH,
  MIN_FRAME_DURATION_MS,
  moveFrame,
  removeFrame,
  setFrameDuration,
  setFrameNote,
} from '../../domain/board/frameEdits';
import { spacing } from '../../theme';
import {
  Button,
  Chip,
  Column,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
} from '../ui';
import { formatFrameDuration } from './FrameTile';
import type { BoardEditor } from './useBoardEditor';
import { useSheetExit } from './useSheetExit';

const DURATION_STEP_MS = 100;
const DURATION_PRESETS = [500, 1000, 1500, 2000, 3000, 5000].map(value => ({
  value,
  label: `${value / 1000} s`,
}));

function DurationField({
  value,
  onChange,
}: {
  value: number;
  onChange: (durationMs: number) => void;
}) {
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Text variant="label" style={styles.durationLabel}>
          Time to reach this frame
        </Text>
        <IconButton
          label="Shorter"
          icon={Minus}
          variant="outlined"
          isDisabled={value <= MIN_FRAME_DURATION_MS}
          onPress={() => onChange(value - DURATION_STEP_MS)}
        />
        <Text variant="heading" align="center" style={styles.duration}>
          {formatFrameDuration(value)}
        </Text>
        <IconButton
          label="Longer"
          icon={Plus}
          variant="outlined"
          isDisabled={value >= MAX_FRAME_DURATION_MS}
          onPress={() => onChange(value + DURATION_STEP_MS)}
        />
      </Row>
      <SegmentedControl
        options={DURATION_PRESETS}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

/** The current frame's note, duration and actions. Closing it by any route keeps what was entered. */
export function FrameSheet({
  editor,
  onClose,
}: {
  editor: BoardEditor;
  onClose: () => void;
}) {
  const { frame, frameIndex, applyEdit } = editor;
  const [note, setNote] = useState(frame.note ?? '');
  const [durationMs, setDurationMs] = useState(frame.durationMs);
  const isChanged =
    note.trim() !== (frame.note ?? '') || durationMs !== frame.durationMs;
  const board = isChanged
    ? setFrameNote(
        setFrameDuration(editor.board, frameIndex, durationMs),
        frameIndex,
        note,
      )
    : editor.board;
  const { close, sheetProps } = useSheetExit(onClose, () =>
    applyEdit({ board }),
  );

  function closeWithEdit(result: EditResult, nextFrameIndex: number) {
    close(() => {
      if (result.refusal) {
        applyEdit({ board });
      }
      applyEdit(result, nextFrameIndex);
    });
  }

  const moveTo = (index: number) =>
    closeWithEdit({ board: moveFrame(board, frameIndex, index) }, index);
  return (
    <Sheet
      {...sheetProps}
      title={`Frame ${frameIndex + 1} of ${board.frames.length}`}
      footer={<Button label="Done" onPress={close} />}
    >
      <TextField
        label="Note"
        placeholder="What should players see here?"
        value={note}
        onChangeText={setNote}
        maxLength={MAX_FRAME_NOTE_LENGTH}
        hint={
          note.length >= MAX_FRAME_NOTE_LENGTH
            ? `A note can have up to ${MAX_FRAME_NOTE_LENGTH} characters.`
            : undefined
        }
        multiline
      />
      {frameIndex > 0 && (
        <DurationField value={durationMs} onChange={setDurationMs} />
      )}
      <View style={styles.actions}>
        <Chip
          label="Duplicate"
          accessibilityLabel="Duplicate frame"
          icon={Copy}
          onPress={() =>
            closeWithEdit(duplicateFrame(board, frameIndex), frameIndex + 1)
          }
        />
        <Chip
          label="Add frame after"
          icon={BetweenHorizontalStart}
          onPress={() =>
            closeWithEdit(addFrame(board, frameIndex), frameIndex + 1)
          }
        />
        {frameIndex > 0 && (
          <Chip
            label="Move earlier"
            icon={ArrowLeft}
            onPress={() => moveTo(frameIndex - 1)}
          />
        )}
        {frameIndex < board.frames.length - 1 && (
          <Chip
            label="Move later"
            icon={ArrowRight}
            onPress={() => moveTo(frameIndex + 1)}
          />
        )}
        <Chip
          label={board.frames.length > 1 ? 'Delete' : 'Clear'}
          accessibilityLabel={
            board.frames.length > 1 ? 'Delete frame' : 'Clear frame'
          }
          icon={Trash2}
          onPress={() =>
            closeWithEdit(
              { board: removeFrame(board, frameIndex) },
              Math.max(0, frameIndex - 1),
            )
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  durationLabel: { flex: 1 },
  duration: { minWidth: 52 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
