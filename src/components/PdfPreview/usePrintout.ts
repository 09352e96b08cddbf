import { useMemo } from 'react';
import type { DocumentOfType } from '../../domain/documents/types';
import { findTeam, getTeamName } from '../../domain/team/teamFilter';
import type { PdfLayout, Printout } from '../../export/page';
import { renderExercisePrintout } from '../../export/renderExercise';
import { renderSessionPrintout } from '../../export/renderSession';
import { renderTeamSheetPrintout } from '../../export/renderTeamSheet';
import { useClubCrest } from '../../hooks/useClubCrest';
import { useClubs } from '../../hooks/useClubs';
import { useDocuments } from '../../hooks/useDocument';
import { useLocale } from '../../hooks/useLocale';
import { useResolvedSession } from '../../hooks/useResolvedSession';
import { useTeams } from '../../hooks/useTeams';

export type PrintableDocument = DocumentOfType<
  'exercise' | 'session' | 'matchSetup'
>;

/** Renders `document` from what is on the device. Undefined for a session with no exercises. */
export function usePrintout(
  document: PrintableDocument,
  layout: PdfLayout,
): Printout | undefined {
  const club = useClubs().find(({ id }) => id === document.clubId);
  const clubName = club?.name ?? '';
  const crestUri = useClubCrest(club);
  const { formatDate } = useLocale();
  const teams = useTeams();
  const resolved = useResolvedSession(
    document.documentType === 'session' ? document : undefined,
  );
  const setPieces = useDocuments(
    'exercise',
    document.documentType === 'matchSetup' ? (document.setPieceIds ?? []) : [],
  );

  return useMemo(() => {
    const context = { clubName, crestUri, formatDate };
    if (document.documentType === 'exercise') {
      return renderExercisePrintout(document, layout, context);
    }
    const team = getTeamName(teams, document);
    if (document.documentType === 'matchSetup') {
      const teamSheet = {
        matchDay: { ...document, team },
        players: findTeam(teams, document)?.players ?? [],
        setPieces: [...setPieces.values()],
      };
      return renderTeamSheetPrintout(teamSheet, context);
    }
    return resolved.exerciseCount > 0
      ? renderSessionPrintout({ ...document, team }, resolved, layout, context)
      : undefined;
  }, [
    document,
    layout,
    clubName,
    crestUri,
    formatDate,
    teams,
    resolved,
    setPieces,
  ]);
}
