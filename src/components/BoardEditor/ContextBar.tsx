import ChevronDown from 'lucide-react-native/icons/chevron-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { isBoardEmpty } from '../../domain/board/frameEdits';
import { getToolHint } from '../../domain/boardInput/tools';
import { SPORT_LABELS } from '../../domain/sports';
import { spacing } from '../../theme';
import {
  LoopButton,
  SpeedButton,
  StopButton,
} from '../BoardPlayer/PlaybackControls';
import { Scrubber } from '../BoardPlayer/Scrubber';
import type { Playback } from '../BoardPlayer/usePlayback';
import { Chip, IconButton } from '../ui';
import { BarText } from './BarText';
import type { EditorFeatures, EditorSheet } from './editorTypes';
import { SelectionBar } from './SelectionBar';
import type { BoardEditor } from './useBoardEditor';

const BAR_HEIGHT = 48;

interface ContextBarProps {
  editor: BoardEditor;
  features: EditorFeatures;
  /** Present while the board plays, or is paused. */
  playback?: Playback;
  onStopPlayback: () => void;
  onOpenSheet: (sheet: EditorSheet) => void;
}

function BarContent({
  editor,
  features,
  playback,
  onStopPlayback,
  onOpenSheet,
}: ContextBarProps) {
  const { board, frame, tool, selectedItem } = editor;
  if (playback) {
    return (
      <>
        <StopButton onPress={onStopPlayback} />
        <Scrubber playback={playback} />
        <SpeedButton playback={playback} />
        <LoopButton playback={playback} />
      </>
    );
  }
  if (selectedItem) {
    return (
      <SelectionBar
        editor={editor}
        item={selectedItem}
        onEditLabel={() => onOpenSheet({ name: 'label', item: selectedItem })}
        onEditColor={() => onOpenSheet({ name: 'color', item: selectedItem })}
      />
    );
  }
  const isSettingUp = isBoardEmpty(board) && features.canChangeSurface;
  return (
    <>
      {isSettingUp ? (
        <View style={styles.chips}>
          <Chip
            label={SPORT_LABELS[board.sport]}
            accessibilityLabel={`Sport and surface: ${SPORT_LABELS[board.sport]}`}
            trailingIcon={ChevronDown}
            onPress={() => onOpenSheet({ name: 'surface' })}
          />
          {features.onSelectTemplate && (
            <Chip
              label="Templates"
              icon={Sparkles}
              onPress={() => onOpenSheet({ name: 'templates' })}
            />
          )}
        </View>
      ) : (
        <BarText isEmphasized={frame.note !== undefined}>
          {frame.note ?? getToolHint(tool)}
        </BarText>
      )}
      {features.isAnimated && !isSettingUp && (
        <IconButton
          label="Frame note and timing"
          icon={NotebookPen}
          onPress={() => onOpenSheet({ name: 'frame' })}
        />
      )}
      {features.hasFormations && (
        <IconButton
          label="Formations"
          icon={Users}
          onPress={() => onOpenSheet({ name: 'formation' })}
        />
      )}
    </>
  );
}

/** The bar under the board: playback controls, the selection's actions, or a hint. Its height is fixed, so the board never resizes. */
export function ContextBar(props: ContextBarProps) {
  return (
    <View style={styles.bar}>
      <BarContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    overflow: 'hidden',
  },
});
