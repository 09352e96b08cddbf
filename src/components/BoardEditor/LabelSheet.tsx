import { useState } from 'react';
import { collapseWhitespace } from '../../domain/text';
import { Button, Sheet, TextField } from '../ui';
import { useSheetExit } from './useSheetExit';

const MAX_LABEL_LENGTH = 80;

interface LabelSheetProps {
  title: string;
  hint?: string;
  initialLabel: string;
  /** Runs when the sheet closes by any route, if the label changed. */
  onChange: (label: string) => void;
  onClose: () => void;
}

export function LabelSheet({
  title,
  hint,
  initialLabel,
  onChange,
  onClose,
}: LabelSheetProps) {
  const [text, setText] = useState(initialLabel);
  const { close, sheetProps } = useSheetExit(onClose, () => {
    const label = collapseWhitespace(text);
    if (label !== initialLabel) {
      onChange(label);
    }
  });
  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={<Button label="Done" onPress={close} />}
    >
      <TextField
        label="Label"
        hint={
          text.length >= MAX_LABEL_LENGTH
            ? `A label can have up to ${MAX_LABEL_LENGTH} characters.`
            : hint
        }
        value={text}
        onChangeText={setText}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => close()}
      />
    </Sheet>
  );
}
