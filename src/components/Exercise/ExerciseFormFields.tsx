import { Controller, type Control } from 'react-hook-form';
import { KIND_LABELS } from '../../domain/exercise/createExercise';
import {
  MAX_PLAYER_COUNT,
  type DetailsFormValues,
} from '../../domain/exercise/detailsForm';
import { Column, FormTextField, SegmentedControl, Stepper } from '../ui';
import { TagSuggestions } from './TagSuggestions';

const KIND_OPTIONS = [
  { value: 'exercise', label: KIND_LABELS.exercise },
  { value: 'setPiece', label: KIND_LABELS.setPiece },
] as const;

export function ExerciseFormFields({
  control,
}: {
  control: Control<DetailsFormValues>;
}) {
  return (
    <>
      <FormTextField control={control} name="title" label="Title" />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="objectivesText"
        label="Objectives"
        placeholder="Scan before receiving"
        hint="One on each line."
        multiline
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Set-up, rules and coaching points"
        multiline
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="tagsText"
          label="Tags"
          placeholder="Separate tags with commas"
        />
        <Controller
          control={control}
          name="tagsText"
          render={({ field }) => (
            <TagSuggestions tagsText={field.value} onChange={field.onChange} />
          )}
        />
      </Column>
      <Controller
        control={control}
        name="playerCount"
        render={({ field }) => (
          <Stepper
            label="Number of players"
            min={0}
            max={MAX_PLAYER_COUNT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
