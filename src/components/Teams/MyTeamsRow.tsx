import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeTeam } from '../../domain/team/teamText';
import { usePreference } from '../../hooks/usePreference';
import { useTeamFilter, useTeams } from '../../hooks/useTeams';
import { spacing } from '../../theme';
import { CheckMark, ListRow, Sheet, Text } from '../ui';

/** The "My teams" setting: a row that names the choice, and a sheet that changes it. */
export function MyTeamsRow() {
  const teams = useTeams();
  const { myTeams } = useTeamFilter();
  const [myTeamIds, setMyTeamIds] = usePreference('myTeamIds');
  const [isOpen, setIsOpen] = useState(false);

  function toggleTeam(teamId: string) {
    setMyTeamIds(
      myTeamIds.includes(teamId)
        ? myTeamIds.filter(id => id !== teamId)
        : [...myTeamIds, teamId],
    );
  }

  return (
    <>
      <ListRow
        icon={Users}
        title="My teams"
        subtitle={myTeams.map(team => team.name).join(', ') || 'All teams'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isFlush
        title="My teams"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary" style={styles.explanation}>
          {teams.length > 0
            ? 'Home, Plans and reminders show the teams that you tick, and anything that has no team. With none ticked, they show all.'
            : 'Add teams in the Club tab. You can then limit Home, Plans and reminders to the ones that you coach.'}
        </Text>
        {teams.map(team => (
          <ListRow
            key={team.id}
            role="checkbox"
            aria-checked={myTeamIds.includes(team.id)}
            title={team.name}
            subtitle={describeTeam(team)}
            trailing={<CheckMark isChecked={myTeamIds.includes(team.id)} />}
            onPress={() => toggleTeam(team.id)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
