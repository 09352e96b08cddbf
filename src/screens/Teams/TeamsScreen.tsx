import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { MyTeamsRow } from '../../components/Teams/MyTeamsRow';
import { TeamCard } from '../../components/Teams/TeamCard';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  ListCard,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useResumableDrafts } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useTeams } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigators/routeParameters';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const teams = useTeams();
  const [draft] = useResumableDrafts('team');
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const openTeam = (teamId: string) =>
    navigation.navigate('TeamEditor', { teamId });
  const addTeam = () => guardEdit(() => navigation.navigate('TeamEditor'));

  return (
    <Screen>
      <ScreenHeader title="Teams" />
      <ScrollContent>
        {draft && !isViewer && (
          <Banner
            tone="yellow"
            message={`${draft.name || 'A new team'} has unsaved changes.`}
            action={{ label: 'Continue', onPress: () => openTeam(draft.id) }}
          />
        )}
        {teams.length === 0 ? (
          <EmptyState
            icon={Users}
            title="No teams yet"
            message={
              isViewer
                ? 'Teams that your staff add will appear here.'
                : 'Add a team and its players once, and pick line-ups in a few taps.'
            }
            action={
              isViewer
                ? undefined
                : { label: 'Add your first team', onPress: addTeam }
            }
          />
        ) : (
          <>
            <Column>
              {teams.map(team => (
                <TeamCard
                  key={team.id}
                  team={team}
                  onPress={() => openTeam(team.id)}
                />
              ))}
              {!isViewer && (
                <Button
                  variant="dashed"
                  icon={Plus}
                  label="New team"
                  onPress={addTeam}
                />
              )}
            </Column>
            <ListCard>
              <MyTeamsRow />
            </ListCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
