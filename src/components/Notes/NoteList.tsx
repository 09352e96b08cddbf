import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import type { NoteSummary } from '../../domain/documents/summary';
import { searchNotes, sortNotes } from '../../domain/notes/notes';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useEditGuard } from '../../hooks/useEditGuard';
import { AddButton, CardGrid, EmptyState } from '../ui';
import { NoteCard } from './NoteCard';
import { useSaveInterruptedNotes } from './useSaveInterruptedNotes';

function renderNoteCard(note: NoteSummary, width: number) {
  return <NoteCard note={note} width={width} />;
}

const noResults = (
  <EmptyState
    icon={SearchX}
    title="No notes match"
    message="Search looks in titles, text and checklists. Try fewer words."
  />
);

export function NoteList({ query }: { query: string }) {
  const navigation = useNavigation();
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const summaries = useDocumentSummaries('note');
  const sortedNotes = useMemo(() => sortNotes(summaries), [summaries]);
  const notes = useMemo(
    () => searchNotes(sortedNotes, query),
    [sortedNotes, query],
  );
  useSaveInterruptedNotes();

  const newNoteAction = {
    label: 'New note',
    onPress: () => guardEdit(() => navigation.navigate('NoteEditor')),
  };
  const noNotes = (
    <EmptyState
      icon={NotebookPen}
      title="No notes yet"
      message="Ideas, checklists and quick sketches. All of your club’s staff can read them."
      action={isViewer ? undefined : { ...newNoteAction, icon: Plus }}
    />
  );
  return (
    <>
      <CardGrid
        isMasonry
        items={notes}
        renderCard={renderNoteCard}
        resetKey={query}
        empty={summaries.length > 0 ? noResults : noNotes}
      />
      {summaries.length > 0 && !isViewer && <AddButton {...newNoteAction} />}
    </>
  );
}
