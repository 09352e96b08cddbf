import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { TrainingSession } from '../../domain/documents/types';
import { splitPlansByDate } from '../../domain/planSections';
import {
  addExercises,
  countFreeEntries,
  SESSION_FULL_MESSAGE,
} from '../../domain/session/entries';
import { formatMinutes } from '../../domain/time';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useLocale } from '../../hooks/useLocale';
import { useSessionResolver } from '../../hooks/useResolvedSession';
import { useToday } from '../../hooks/useToday';
import { showFlash } from '../../services/flashMessage';
import { spacing } from '../../theme';
import { DateTile } from '../Plans/DateTile';
import {
  Button,
  Icon,
  ListRow,
  RecyclingList,
  SearchField,
  Sheet,
  Text,
} from '../ui';
import { useSessionSearch } from './useSessionSearch';

interface SessionChoicesProps {
  exerciseId: string;
  onChoose: (session: TrainingSession) => void;
}

function SessionChoices({ exerciseId, onChoose }: SessionChoicesProps) {
  const today = useToday();
  const { formatDate } = useLocale();
  const resolve = useSessionResolver();
  const [query, setQuery] = useState('');
  const matches = useSessionSearch(query);
  const sessions = useMemo(() => {
    const { upcoming, past } = splitPlansByDate(matches, today);
    return [...upcoming, ...past];
  }, [matches, today]);

  function renderSession(session: TrainingSession) {
    const isFull = countFreeEntries(session) === 0;
    const details = [
      formatDate(session.date, 'dayMonth'),
      session.team,
      formatMinutes(resolve(session).totalMin),
      session.exerciseIds.includes(exerciseId) && 'Already added',
    ];
    return (
      <ListRow
        title={session.title}
        subtitle={
          isFull ? SESSION_FULL_MESSAGE : details.filter(Boolean).join(' · ')
        }
        leading={
          <DateTile date={session.date} isToday={session.date === today} />
        }
        trailing={<Icon icon={Plus} />}
        disabled={isFull}
        onPress={() => onChoose(session)}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder="Search sessions"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <RecyclingList
        data={sessions}
        keyExtractor={session => session.id}
        renderItem={({ item }) => renderSession(item)}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {query === ''
              ? 'No sessions yet. Start one with this exercise.'
              : 'No sessions match your search.'}
          </Text>
        }
      />
    </>
  );
}

interface AddToSessionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  exercise: { id: string };
}

/** Adds an exercise to the end of a saved session, or starts a new session with it. */
export function AddToSessionSheet({
  isOpen,
  onClose,
  exercise,
}: AddToSessionSheetProps) {
  const navigation = useNavigation();
  const { save } = useDocumentActions();
  const [choice, setChoice] = useState<TrainingSession | 'new'>();

  function addToSession(session: TrainingSession) {
    // An unsaved draft of the session receives the change too, and may be full.
    const isSaved = save(session, current =>
      countFreeEntries(current) > 0
        ? addExercises(current, [exercise.id])
        : current,
    );
    if (isSaved) {
      const onPress = () =>
        navigation.navigate('SessionBuilder', { sessionId: session.id });
      showFlash({
        message: `Added to ${session.title}`,
        action: { label: 'Open', onPress },
      });
    }
  }

  function handleClose() {
    setChoice(undefined);
    onClose();
    if (choice === 'new') {
      navigation.navigate('SessionBuilder', { exerciseIds: [exercise.id] });
    } else if (choice) {
      addToSession(choice);
    }
  }

  return (
    <Sheet
      isOpen={isOpen && !choice}
      onClose={handleClose}
      title="Add to session"
      isTall
      footer={
        <Button
          label="New session"
          icon={Plus}
          onPress={() => setChoice('new')}
        />
      }
    >
      <SessionChoices exerciseId={exercise.id} onChoose={setChoice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  empty: { padding: spacing.xl },
});
