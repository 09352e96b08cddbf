import {
  MAX_ENTRY_DURATION_MIN,
  MAX_ENTRY_NOTE_LENGTH,
  type EntryFields,
} from '../../domain/session/entries';
import {
  DEFAULT_TEXT_ENTRY_TITLE,
  type ResolvedEntry,
} from '../../domain/session/resolveSession';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import { formatMinutes } from '../../domain/time';
import { Banner, Chip, ChipRow, Column, Stepper, TextField } from '../ui';

const SUGGESTED_TITLES = ['Water break', 'Team talk', 'Warm-up', 'Cool-down'];

interface EntryFormProps {
  resolvedEntry: ResolvedEntry;
  onChange: (changes: EntryFields) => void;
}

export function EntryForm({ resolvedEntry, onChange }: EntryFormProps) {
  const { entry, exercise, durationMin } = resolvedEntry;
  return (
    <>
      {!exercise && (
        <Column gap="xs">
          <TextField
            label="Name"
            placeholder={DEFAULT_TEXT_ENTRY_TITLE}
            value={entry.title ?? ''}
            maxLength={MAX_TITLE_LENGTH}
            onChangeText={title => onChange({ title: title || undefined })}
          />
          <ChipRow>
            {SUGGESTED_TITLES.map(title => (
              <Chip
                key={title}
                role="radio"
                label={title}
                isSelected={title === entry.title}
                onPress={() => onChange({ title })}
              />
            ))}
          </ChipRow>
        </Column>
      )}
      <Column gap="sm">
        <Stepper
          label="Minutes in this session"
          unit="min"
          min={0}
          max={MAX_ENTRY_DURATION_MIN}
          value={durationMin}
          onChange={minutes =>
            onChange({
              durationMin:
                minutes === exercise?.durationMin ? undefined : minutes,
            })
          }
        />
        {exercise && entry.durationMin !== undefined && (
          <Banner
            message={`Timed as one countdown. In the library it stays ${formatMinutes(exercise.durationMin)}.`}
            action={{
              label: 'Reset',
              onPress: () => onChange({ durationMin: undefined }),
            }}
          />
        )}
      </Column>
      <TextField
        label="Note for this session"
        placeholder="Groups, conditions, who leads it"
        multiline
        value={entry.note ?? ''}
        maxLength={MAX_ENTRY_NOTE_LENGTH}
        onChangeText={note => onChange({ note: note || undefined })}
      />
    </>
  );
}
