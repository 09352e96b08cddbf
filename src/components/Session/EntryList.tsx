import { useNavigation } from '@react-navigation/native';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import { Banner, Column } from '../ui';
import { EntryRow } from './EntryRow';

/** The running order for reading. A row opens its exercise. */
export function EntryList({ entries }: { entries: ResolvedEntry[] }) {
  const navigation = useNavigation();
  if (entries.length === 0) {
    return <Banner message="This session has no exercises yet." />;
  }
  return (
    <Column gap="sm">
      {entries.map(resolvedEntry => {
        const { entry, exercise } = resolvedEntry;
        return (
          <EntryRow
            key={entry.id}
            resolvedEntry={resolvedEntry}
            onPress={
              exercise &&
              (() =>
                navigation.navigate('ExerciseDetails', {
                  exerciseId: exercise.id,
                }))
            }
          />
        );
      })}
    </Column>
  );
}
