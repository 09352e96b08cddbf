import { MatchDetailsForm } from '../../components/MatchDay/MatchDetailsForm';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { updateMatchDetails } from '../../domain/matchDay/matchDayEdits';
import { findTeam } from '../../domain/team/teamFilter';
import { useDraft } from '../../hooks/useDraft';
import { useEventActions } from '../../hooks/useEventActions';
import { useTeams } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

export function MatchDetailsScreen({ route }: ScreenProps<'MatchDetails'>) {
  const teams = useTeams();
  const { moveEventToPlanDate } = useEventActions();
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
        const saved = save(current =>
          updateMatchDetails(current, players, details),
        );
        if (saved && saved.date !== date && moveEventToPlanDate(saved)) {
          showFlash({ message: 'The game moved in the calendar too' });
        }
        return saved !== undefined;
      }}
    />
  );
}
