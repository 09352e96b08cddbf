import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ImageIcon from 'lucide-react-native/icons/image';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Pencil from 'lucide-react-native/icons/pencil';
import { mirrorBoard } from '../../domain/board/boardEdits';
import { describeItem } from '../../domain/board/describeItem';
import { addToken, updateItemAppearance } from '../../domain/board/itemEdits';
import { isPlayer } from '../../domain/board/items';
import { ShareFrameSheet } from '../BoardPlayer/ShareFrameSheet';
import { TemplatePickerSheet } from '../Templates/TemplatePickerSheet';
import { MenuSheet, type MenuItem } from '../ui';
import { ColorSheet } from './ColorSheet';
import type { EditorFeatures, EditorSheet } from './editorTypes';
import { FormationSheet } from './FormationSheet';
import { FrameSheet } from './FrameSheet';
import { HelpSheet } from './HelpSheet';
import { LabelSheet } from './LabelSheet';
import { SurfaceSheet } from './SurfaceSheet';
import type { BoardEditor } from './useBoardEditor';

interface EditorSheetsProps {
  editor: BoardEditor;
  features: EditorFeatures;
  title: string;
  sheet: EditorSheet;
  onChangeSheet: (sheet: EditorSheet | undefined) => void;
}

function listMenuItems({
  editor,
  features,
  onChangeSheet,
}: EditorSheetsProps): (MenuItem | false | undefined)[] {
  const { onRename, onDuplicateAsSport } = features;
  return [
    features.canChangeSurface && {
      label: features.canChangeSport ? 'Sport and surface' : 'Surface',
      description: 'Full, half or a grid of your own size',
      icon: LandPlot,
      onPress: () => onChangeSheet({ name: 'surface' }),
    },
    {
      label: 'Mirror left to right',
      icon: ArrowLeftRight,
      onPress: () => editor.applyEdit({ board: mirrorBoard(editor.board) }),
    },
    {
      label: features.isAnimated
        ? 'Share this frame as an image'
        : 'Share as an image',
      icon: ImageIcon,
      onPress: () => onChangeSheet({ name: 'image' }),
    },
    onRename && { label: 'Rename', icon: Pencil, onPress: onRename },
    onDuplicateAsSport && {
      label: 'Duplicate as another sport',
      icon: CopyPlus,
      onPress: onDuplicateAsSport,
    },
    {
      label: 'Legend and tips',
      icon: CircleQuestionMark,
      onPress: () => onChangeSheet({ name: 'legend' }),
    },
  ];
}

/** The one sheet that is open over the board. */
export function EditorSheets(props: EditorSheetsProps) {
  const { editor, features, title, sheet, onChangeSheet } = props;
  const { board, frameIndex, kind, applyEdit } = editor;
  const onClose = () => onChangeSheet(undefined);
  switch (sheet.name) {
    case 'menu':
      return (
        <MenuSheet
          isOpen
          title="Board"
          items={listMenuItems(props)}
          onClose={onClose}
        />
      );
    case 'surface':
      return (
        <SurfaceSheet
          editor={editor}
          canChangeSport={features.canChangeSport}
          onDuplicateAsSport={features.onDuplicateAsSport}
          onClose={onClose}
        />
      );
    case 'formation':
      return <FormationSheet editor={editor} onClose={onClose} />;
    case 'frame':
      return <FrameSheet editor={editor} onClose={onClose} />;
    case 'legend':
      return (
        <HelpSheet
          board={board}
          isAnimated={features.isAnimated}
          onClose={onClose}
        />
      );
    case 'image':
      return (
        <ShareFrameSheet
          board={board}
          frameIndex={frameIndex}
          title={title}
          onClose={onClose}
        />
      );
    case 'templates':
      return (
        <TemplatePickerSheet
          isOpen
          sport={board.sport}
          onClose={onClose}
          onSelect={templateId => features.onSelectTemplate?.(templateId)}
        />
      );
    case 'newText':
      return (
        <LabelSheet
          title="Add text"
          initialLabel=""
          onChange={label =>
            applyEdit(
              addToken(board, frameIndex, {
                type: 'text',
                label,
                ...sheet.point,
              }),
            )
          }
          onClose={onClose}
        />
      );
    case 'label':
      return (
        <LabelSheet
          title={describeItem(kind, sheet.item)}
          hint={
            isPlayer(sheet.item)
              ? 'A number, a position such as CB, or a name.'
              : undefined
          }
          initialLabel={sheet.item.label}
          onChange={label =>
            applyEdit({
              board: updateItemAppearance(board, sheet.item.id, { label }),
            })
          }
          onClose={onClose}
        />
      );
    case 'color':
      return (
        <ColorSheet
          kind={kind}
          item={sheet.item}
          onChange={color =>
            applyEdit({
              board: updateItemAppearance(board, sheet.item.id, { color }),
            })
          }
          onClose={onClose}
        />
      );
  }
}
