import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { type EventFormValues } from '../../domain/calendar/eventForm';
import { listFrequentLocations } from '../../domain/calendar/suggestions';
import { createSearchMatcher, foldText } from '../../domain/text';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { Chip, ChipRow, Column, FormTextField } from '../ui';

/** The location, with the club's usual places one tap away. */
export function LocationField({
  form: { control, setValue },
}: {
  form: UseFormReturn<EventFormValues>;
}) {
  const events = useDocumentSummaries('event');
  const locations = useMemo(() => listFrequentLocations(events), [events]);
  const typedLocation = useWatch({ control, name: 'location' });
  const isMatch = createSearchMatcher(typedLocation);
  const suggestions = locations.filter(
    location => location !== typedLocation && isMatch(foldText(location)),
  );
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Pitch, hall or address"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(location => (
            <Chip
              key={location}
              label={location}
              onPress={() =>
                setValue('location', location, { shouldDirty: true })
              }
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
