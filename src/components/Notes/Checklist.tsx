import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { ChecklistItem } from '../../domain/documents/types';
import {
  findChecklistError,
  splitChecklistItem,
} from '../../domain/notes/checklist';
import { Banner, Button, ListCard, ListRow, Section } from '../ui';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistProps {
  checklist: ChecklistItem[];
  isReadOnly: boolean;
  onChange: (checklist: ChecklistItem[]) => void;
}

export function Checklist({ checklist, isReadOnly, onChange }: ChecklistProps) {
  const [focusedItemId, setFocusedItemId] = useState<string>();
  const [error, setError] = useState<string>();

  function changeChecklist(changedChecklist: ChecklistItem[]) {
    const limitError = findChecklistError(changedChecklist);
    setError(limitError);
    if (!limitError) {
      onChange(changedChecklist);
    }
  }

  function replaceItem(item: ChecklistItem, replacements: ChecklistItem[]) {
    setFocusedItemId(replacements[replacements.length - 1]?.id);
    changeChecklist(
      checklist.flatMap(other => (other === item ? replacements : [other])),
    );
  }

  function addItem() {
    const item = { id: createUuid(), text: '', isChecked: false };
    setFocusedItemId(item.id);
    changeChecklist([...checklist, item]);
  }

  if (checklist.length === 0) {
    return (
      !isReadOnly && (
        <Button
          label="Add a checklist"
          variant="dashed"
          icon={ListChecks}
          onPress={addItem}
        />
      )
    );
  }
  const checkedCount = checklist.filter(item => item.isChecked).length;
  return (
    <Section
      title="Checklist"
      detail={`${checkedCount} of ${checklist.length} done`}
    >
      <ListCard>
        {checklist.map(item => (
          <ChecklistRow
            key={item.id}
            item={item}
            isReadOnly={isReadOnly}
            isFocused={item.id === focusedItemId}
            onToggle={() =>
              replaceItem(item, [{ ...item, isChecked: !item.isChecked }])
            }
            onChangeText={text =>
              replaceItem(item, splitChecklistItem(item, text, createUuid))
            }
            onRemove={() => replaceItem(item, [])}
          />
        ))}
        {!isReadOnly && (
          <ListRow
            title="Add item"
            icon={Plus}
            trailing={null}
            onPress={addItem}
          />
        )}
      </ListCard>
      {error && <Banner tone="red" message={error} />}
    </Section>
  );
}
