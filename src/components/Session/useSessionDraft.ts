import { useState } from 'react';
import { ValidationError } from 'yup';
import type { TrainingSession } from '../../domain/documents/types';
import { createSession } from '../../domain/session/createSession';
import { findTeam, getTeamName } from '../../domain/team/teamFilter';
import { toDateKey } from '../../domain/time';
import { createTitleSchema } from '../../domain/titleSchema';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useDocument } from '../../hooks/useDocument';
import { useDraft } from '../../hooks/useDraft';
import { useLinkPlan } from '../../hooks/useLinkPlan';
import { useDefaultTeam, useTeams } from '../../hooks/useTeams';
import type { RootParameters } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

const titleSchema = createTitleSchema('Give the session a title.');

type SessionParameters = NonNullable<RootParameters['SessionBuilder']>;

/** Returns the content of a new session, filled in from its event, its first exercise and the coach's team. */
function useInitialContent({
  eventId,
  date,
  teamId,
  exerciseIds = [],
}: SessionParameters) {
  const [activeSport] = useActiveSport();
  const teams = useTeams();
  const defaultTeam = useDefaultTeam();
  const event = useDocument('event', eventId);
  const firstExercise = useDocument('exercise', exerciseIds[0]);
  return () => {
    const teamReference =
      event?.team || event?.teamId
        ? event
        : { teamId: teamId ?? defaultTeam?.id };
    const team = findTeam(teams, teamReference);
    return createSession({
      sport: firstExercise?.sport ?? team?.sport ?? activeSport,
      date: date ?? toDateKey(event?.start ?? Date.now()),
      title: event?.title ?? '',
      team: getTeamName(teams, teamReference),
      teamId: team?.id,
      exerciseIds,
    });
  };
}

/** The draft of the session that `parameters` name, or of a new one. */
export function useSessionDraft(parameters: SessionParameters) {
  const createContent = useInitialContent(parameters);
  const draft = useDraft('session', parameters.sessionId, {
    createContent,
    isLive: true,
  });
  const linkPlan = useLinkPlan(parameters.eventId);
  const [titleError, setTitleError] = useState<string>();

  function changeTitle(title: string) {
    setTitleError(undefined);
    draft.update({ title });
  }

  /** Returns the saved session, or undefined after showing why it was not saved. */
  function saveSession(): TrainingSession | undefined {
    let title: string;
    try {
      title = titleSchema.validateSync(draft.document?.title);
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      setTitleError(error.message);
      // The title may be scrolled out of view.
      showFlash({ message: 'Not saved yet. Check the title.', type: 'danger' });
      return undefined;
    }
    const session = draft.save({ title });
    if (session) {
      linkPlan(session);
      showFlash({ message: 'Session saved' });
    }
    return session;
  }

  return { draft, titleError, changeTitle, saveSession };
}
