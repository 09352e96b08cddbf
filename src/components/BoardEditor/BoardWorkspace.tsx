import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { listTools, type Tool } from '../../domain/boardInput/tools';
import { useStableCallback } from '../../hooks/useStableCallback';
import { ThemeProvider } from '../../theme';
import { Button, IconButton } from '../ui';
import { BoardCanvas } from './BoardCanvas';
import { ContextBar } from './ContextBar';
import { EditorLayout } from './EditorLayout';
import { EditorSheets } from './EditorSheets';
import type { EditorFeatures, EditorSheet } from './editorTypes';
import { FrameStrip } from './FrameStrip';
import { Toolbar } from './Toolbar';
import type { BoardEditor } from './useBoardEditor';
import { useEditorPlayback } from './useEditorPlayback';

interface BoardWorkspaceProps {
  editor: BoardEditor;
  features: EditorFeatures;
  title: string;
  primaryAction: { label: string; onPress: () => void };
  /** Defaults to every tool of the sport. */
  tools?: readonly Tool[];
  banner?: ReactNode;
  /** The screen's own sheets. */
  children?: ReactNode;
}

/** A whole navy screen for editing a board: header, canvas, frames, tools and their sheets. */
export function BoardWorkspace({
  editor,
  features,
  title,
  primaryAction,
  tools,
  banner,
  children,
}: BoardWorkspaceProps) {
  const [sheet, setSheet] = useState<EditorSheet>();
  const { activePlayback, togglePlayback, stopPlayback } =
    useEditorPlayback(editor);
  const selectTool = useStableCallback((tool: Tool) => {
    stopPlayback();
    editor.selectTool(tool);
  });

  return (
    <ThemeProvider name="navy">
      <EditorLayout
        title={title}
        banner={banner}
        actions={
          <>
            <IconButton
              label="Undo"
              icon={Undo2}
              isDisabled={!editor.canUndo}
              onPress={editor.undo}
            />
            <IconButton
              label="Redo"
              icon={Redo2}
              isDisabled={!editor.canRedo}
              onPress={editor.redo}
            />
            <IconButton
              label="More"
              icon={Ellipsis}
              onPress={() => setSheet({ name: 'menu' })}
            />
            <Button {...primaryAction} variant="accent" isCompact />
          </>
        }
        canvas={
          <BoardCanvas
            editor={editor}
            playback={activePlayback}
            onStopPlayback={stopPlayback}
            onRequestText={point => setSheet({ name: 'newText', point })}
          />
        }
        contextBar={
          <ContextBar
            editor={editor}
            features={features}
            playback={activePlayback}
            onStopPlayback={stopPlayback}
            onOpenSheet={setSheet}
          />
        }
        frameStrip={
          features.isAnimated && (
            <FrameStrip
              editor={editor}
              playback={activePlayback}
              onTogglePlayback={togglePlayback}
              onOpenFrame={
                activePlayback
                  ? stopPlayback
                  : () => setSheet({ name: 'frame' })
              }
            />
          )
        }
        renderToolbar={layout => (
          <Toolbar
            kind={editor.kind}
            tools={tools ?? listTools(editor.kind)}
            selectedTool={editor.tool}
            layout={layout}
            onSelect={selectTool}
          />
        )}
      >
        {sheet && (
          <EditorSheets
            editor={editor}
            features={features}
            title={title}
            sheet={sheet}
            onChangeSheet={setSheet}
          />
        )}
        {children}
      </EditorLayout>
    </ThemeProvider>
  );
}
