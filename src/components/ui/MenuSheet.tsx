import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Makes the item one of a set of choices, and marks the current one. */
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  /** Falsy entries are skipped, so that an item can be conditional. */
  items: (MenuItem | false | undefined)[];
}

/** A list of actions. The chosen one runs after the sheet has closed, so it may open another sheet. */
export function MenuSheet({ isOpen, onClose, title, items }: MenuSheetProps) {
  const [chosenItem, setChosenItem] = useState<MenuItem>();

  function handleClose() {
    setChosenItem(undefined);
    onClose();
    chosenItem?.onPress();
  }

  return (
    <Sheet
      isOpen={isOpen && !chosenItem}
      onClose={handleClose}
      title={title}
      isFlush
    >
      {items.map(
        (item, index) =>
          item && (
            <ListRow
              key={index}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              isDestructive={item.isDestructive}
              role={item.isSelected === undefined ? 'button' : 'radio'}
              aria-checked={item.isSelected}
              trailing={item.isSelected ? <Icon icon={Check} /> : null}
              onPress={() => setChosenItem(item)}
            />
          ),
      )}
    </Sheet>
  );
}
