import { useState } from 'react';
import { MatchDayView } from '../../components/MatchDay/MatchDayView';
import { MatchDetailsForm } from '../../components/MatchDay/MatchDetailsForm';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import {
  createMatchDay,
  getTeamDetails,
  type MatchDetails,
} from '../../domain/matchDay/matchDayEdits';
import { findTeam } from '../../domain/team/teamFilter';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDraft } from '../../hooks/useDraft';
import { useLeaveEffect } from '../../hooks/useLeaveEffect';
import { useLinkPlan } from '../../hooks/useLinkPlan';
import { usePreference } from '../../hooks/usePreference';
import { useDefaultTeam, useTeams } from '../../hooks/useTeams';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigators/routeParameters';

function NewMatchDay({
  navigation,
  route: { params },
}: ScreenProps<'MatchDay'>) {
  const { create } = useDocumentActions();
  const linkPlan = useLinkPlan(params?.eventId);
  const today = useToday();
  const [sport] = useActiveSport();
  const [variant] = usePreference('hockeyVariant');
  const teams = useTeams();
  const defaultTeam = useDefaultTeam();
  const [initialDetails] = useState((): MatchDetails => {
    const team = findTeam(teams, { teamId: params?.teamId }) ?? defaultTeam;
    return {
      opponent: '',
      date: params?.date ?? today,
      sport,
      surface: sport === 'hockey' ? { variant } : undefined,
      ...(team && getTeamDetails(team)),
    };
  });

  function createFromDetails(details: MatchDetails): boolean {
    const matchDay = create('matchSetup', createMatchDay(details));
    if (matchDay) {
      linkPlan(matchDay);
      navigation.setParams({ matchSetupId: matchDay.id });
    }
    return matchDay !== undefined;
  }

  return (
    <MatchDetailsForm
      isNew
      details={initialDetails}
      onSubmit={createFromDetails}
    />
  );
}

interface SavedMatchDayProps {
  matchSetupId: string;
  eventId?: string;
}

/** Line-up edits are saved as they are made, and notes when their field or the screen is left. */
function SavedMatchDay({ matchSetupId, eventId }: SavedMatchDayProps) {
  const draft = useDraft('matchSetup', matchSetupId, { isLive: true });
  const { document, status, isDirty } = draft;
  useLeaveEffect(() => {
    if (isDirty) {
      draft.save();
    }
  });
  if (!document || (status === 'deleted' && !isDirty)) {
    return (
      <UnavailableDocument
        title="Match day"
        status={status}
        document={document}
      />
    );
  }
  return <MatchDayView matchDay={document} draft={draft} eventId={eventId} />;
}

export function MatchDayScreen(props: ScreenProps<'MatchDay'>) {
  const { matchSetupId, eventId } = props.route.params ?? {};
  return matchSetupId ? (
    <SavedMatchDay
      key={matchSetupId}
      matchSetupId={matchSetupId}
      eventId={eventId}
    />
  ) : (
    <NewMatchDay {...props} />
  );
}
