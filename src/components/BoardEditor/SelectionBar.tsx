import Copy from 'lucide-react-native/icons/copy';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Slash from 'lucide-react-native/icons/slash';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { describeItem } from '../../domain/board/describeItem';
import {
  duplicateItem,
  removeItem,
  updateItemAppearance,
} from '../../domain/board/itemEdits';
import { isPlayer, isRotatable } from '../../domain/board/items';
import { bendLine } from '../../domain/board/lineEdits';
import type { BoardItem } from '../../domain/documents/types';
import { IconButton } from '../ui';
import { BarText } from './BarText';
import type { BoardEditor } from './useBoardEditor';

const ROTATION_STEP_DEGREES = 45;

interface SelectionBarProps {
  editor: BoardEditor;
  item: BoardItem;
  onEditLabel: () => void;
  onEditColor: () => void;
}

/** The actions on the selected item. They sit under the board, so they never cover an item. */
export function SelectionBar({
  editor,
  item,
  onEditLabel,
  onEditColor,
}: SelectionBarProps) {
  const { board, frameIndex, kind, applyEdit } = editor;
  const hasLabel =
    isPlayer(item) || item.type === 'text' || item.type === 'zone';

  function rotate() {
    const rotationDegrees =
      ((item.rotationDegrees ?? 0) + ROTATION_STEP_DEGREES) % 360;
    applyEdit({
      board: updateItemAppearance(board, item.id, { rotationDegrees }),
    });
  }

  function duplicate() {
    const result = duplicateItem(board, frameIndex, item.id);
    applyEdit(result);
    editor.selectItem(result.itemId ?? item.id);
  }

  function remove() {
    applyEdit({ board: removeItem(board, frameIndex, item.id) });
    editor.selectItem(undefined);
  }

  return (
    <>
      <BarText isEmphasized>{describeItem(kind, item)}</BarText>
      {hasLabel && (
        <IconButton label="Edit label" icon={Pencil} onPress={onEditLabel} />
      )}
      {isRotatable(item) && (
        <IconButton label="Rotate" icon={RotateCw} onPress={rotate} />
      )}
      {item.controlX !== undefined && (
        <IconButton
          label="Straighten"
          icon={Slash}
          onPress={() =>
            applyEdit({ board: bendLine(board, frameIndex, item.id) })
          }
        />
      )}
      <IconButton label="Colour" icon={Palette} onPress={onEditColor} />
      <IconButton label="Duplicate" icon={Copy} onPress={duplicate} />
      <IconButton
        label="Delete"
        icon={Trash2}
        color="danger"
        onPress={remove}
      />
    </>
  );
}
