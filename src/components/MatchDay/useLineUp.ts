import { useMemo, useState } from 'react';
import type { MatchSetup, Player } from '../../domain/documents/types';
import {
  copyLineUp,
  findPreviousMatchDay,
  getLineUpFields,
} from '../../domain/matchDay/matchDayEdits';
import {
  readSquad,
  type Member,
  type Position,
  type Squad,
} from '../../domain/matchDay/squad';
import { fillFromTeam } from '../../domain/matchDay/squadEdits';
import { writeSquad } from '../../domain/matchDay/writeSquad';
import { findTeam } from '../../domain/team/teamFilter';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import type { DraftActions } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useTeams } from '../../hooks/useTeams';
import { showFlash } from '../../services/flashMessage';

const NO_PLAYERS: Player[] = [];

/** What the coach tapped, and so which sheet is open. */
export type Selection =
  | { kind: 'position'; position: Position }
  | { kind: 'bench' }
  | { kind: 'member'; member: Member };

/** The squad of `matchDay` and the edits to it. Each edit is saved at once through `save`. */
export function useLineUp(
  matchDay: MatchSetup,
  save: DraftActions<'matchSetup'>['save'],
) {
  const { isViewer, canEdit } = useClubAccess();
  const guardEdit = useEditGuard();
  const { getDocument, save: saveDocument } = useDocumentActions();
  const team = findTeam(useTeams(), matchDay);
  const players = team?.players ?? NO_PLAYERS;
  const squad = useMemo(
    () => readSquad(matchDay, players),
    [matchDay, players],
  );
  const summaries = useDocumentSummaries('matchSetup');
  const previous = useMemo(
    () => findPreviousMatchDay(summaries, matchDay),
    [summaries, matchDay],
  );
  const [selection, setSelection] = useState<Selection>();

  function editSquad(edit: (squad: Squad) => Squad) {
    return save(current =>
      writeSquad(current, edit(readSquad(current, players))),
    );
  }

  /** Runs an edit that changes many players, and offers to undo it. */
  function editWithUndo(message: string, edit: () => MatchSetup | undefined) {
    guardEdit(() => {
      if (edit()) {
        const onPress = () => saveDocument(matchDay, getLineUpFields(matchDay));
        showFlash({ message, action: { label: 'Undo', onPress } });
      }
    });
  }

  function copyPrevious() {
    const source = previous && getDocument('matchSetup', previous.id);
    return source && save(current => copyLineUp(current, players, source));
  }

  return {
    matchDay,
    team,
    players,
    squad,
    canEdit,
    editSquad,
    selection,
    clearSelection: () => setSelection(undefined),
    /** Undefined for a viewer. */
    select: isViewer
      ? undefined
      : (next: Selection) => guardEdit(() => setSelection(next)),
    /** Undefined when the team has nobody left to select. */
    fill:
      isViewer || squad.reserves.length === 0
        ? undefined
        : () =>
            editWithUndo('Line-up filled from the team', () =>
              editSquad(fillFromTeam),
            ),
    /** Undefined when the team has no earlier line-up. */
    copy:
      isViewer || !previous
        ? undefined
        : () =>
            editWithUndo(
              `Copied the line-up against ${previous.opponent}`,
              copyPrevious,
            ),
  };
}

export type LineUp = ReturnType<typeof useLineUp>;
