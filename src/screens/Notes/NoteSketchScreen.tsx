import { useState } from 'react';
import { SingleFrameEditor } from '../../components/BoardEditor/SingleFrameEditor';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { createDefaultSurface } from '../../domain/board/convertBoard';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useDocument } from '../../hooks/useDocument';
import { useDraft } from '../../hooks/useDraft';
import { usePreference } from '../../hooks/usePreference';
import type { ScreenProps } from '../../navigators/routeParameters';

/** Edits the draft of the note editor under it, which saves it. */
export function NoteSketchScreen({
  navigation,
  route,
}: ScreenProps<'NoteSketch'>) {
  const {
    document: note,
    status,
    update,
  } = useDraft('note', route.params.noteId);
  // The server rejects a change to a saved board's sport.
  const isSportLocked = useDocument('note', note?.id)?.sport !== undefined;
  const [activeSport] = useActiveSport();
  const [hockeyVariant] = usePreference('hockeyVariant');
  const [defaultSurface] = useState(() =>
    createDefaultSurface(activeSport, hockeyVariant),
  );
  if (!note) {
    return <UnavailableDocument title="Note" status={status} document={note} />;
  }
  return (
    <SingleFrameEditor
      title="Sketch"
      sport={note.sport ?? activeSport}
      surface={note.sport ? note.surface : defaultSurface}
      frame={note.sketchFrame}
      canChangeSport={!isSportLocked}
      onChange={({ sport, surface, frame }) =>
        update({ sport, surface, sketchFrame: frame })
      }
      onDone={navigation.goBack}
    />
  );
}
