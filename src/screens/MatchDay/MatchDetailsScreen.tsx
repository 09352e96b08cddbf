import { MatchDetailsForm } from '../../components/MatchDay/MatchDetailsForm';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { updateMatchDetails } from '../../domain/matchDay/matchDayEdits';
import { findTeam } from '../../domain/team/teamFilter';
import { useDraft } from '../../hooks/useDraft';
import { useTeams } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigators/routeParameters';

export function MatchDetailsScreen({ route }: ScreenProps<'MatchDetails'>) {
  const teams = useTeams();
  const { document, status, save } = useDraft(
    'matchSetup',
    route.params.matchSetupId,
  );
  if (!document || status === 'deleted') {
    return (
      <UnavailableDocument
        title="Match day"
        status={status}
        document={document}
      />
    );
  }
  const { sport, surface, opponent, date, team, teamId, teamSize } = document;
  return (
    <MatchDetailsForm
      isNew={false}
      details={{ sport, surface, opponent, date, team, teamId, teamSize }}
      onSubmit={details => {
        const players = findTeam(teams, details)?.players ?? [];
        return !!save(current => updateMatchDetails(current, players, details));
      }}
    />
  );
}
