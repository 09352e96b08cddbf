import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Team } from '../../domain/documents/types';
import {
  findTeam,
  getTeamName,
  type TeamReference,
} from '../../domain/team/teamFilter';
import { describeTeam } from '../../domain/team/teamText';
import { collapseWhitespace, MAX_TITLE_LENGTH } from '../../domain/text';
import { useTeams } from '../../hooks/useTeams';
import { spacing } from '../../theme';
import {
  Button,
  Chip,
  Column,
  Icon,
  ListRow,
  SelectField,
  Sheet,
  TextField,
} from '../ui';

/** Both keys are present, so spreading it into a document also clears a former team. */
export interface TeamChoice {
  team: string;
  teamId: string | undefined;
}

interface TeamFieldProps {
  /** A session, a match day, an event, or their form values. */
  value: TeamReference;
  /** `team` is the club's team that was chosen, if any. */
  onChange: (choice: TeamChoice, team?: Team) => void;
  /** Draws a chip in place of a labelled field. */
  isChip?: boolean;
}

/** Chooses one of the club's teams, a typed name, or none. */
export function TeamField({ value, onChange, isChip }: TeamFieldProps) {
  const teams = useTeams();
  const [isOpen, setIsOpen] = useState(false);
  const [typedName, setTypedName] = useState('');
  const selectedTeam = findTeam(teams, value);
  const name = getTeamName(teams, value);

  function openSheet() {
    setTypedName(selectedTeam ? '' : name);
    setIsOpen(true);
  }

  function selectTeam(reference: TeamReference) {
    const team = findTeam(teams, reference);
    onChange({ team: getTeamName(teams, reference), teamId: team?.id }, team);
    setIsOpen(false);
  }

  const submitTypedName = () =>
    selectTeam({ team: collapseWhitespace(typedName) });

  return (
    <>
      {isChip ? (
        <Chip
          icon={Users}
          label={name || 'Team'}
          accessibilityLabel={name ? `Team: ${name}` : 'Team'}
          onPress={openSheet}
        />
      ) : (
        <SelectField
          label="Team"
          icon={Users}
          value={name || undefined}
          placeholder="No team"
          onPress={openSheet}
        />
      )}
      <Sheet
        isFlush
        title="Team"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {teams.map(team => (
          <ListRow
            key={team.id}
            role="radio"
            aria-checked={team === selectedTeam}
            title={team.name}
            subtitle={describeTeam(team)}
            trailing={team === selectedTeam ? <Icon icon={Check} /> : null}
            onPress={() => selectTeam({ teamId: team.id })}
          />
        ))}
        {name !== '' && (
          <ListRow
            title="No team"
            trailing={null}
            onPress={() => selectTeam({})}
          />
        )}
        <Column style={styles.typedName}>
          <TextField
            label={teams.length > 0 ? 'Or type a team name' : 'Team name'}
            placeholder="Under 15"
            autoCapitalize="words"
            returnKeyType="done"
            maxLength={MAX_TITLE_LENGTH}
            value={typedName}
            onChangeText={setTypedName}
            onSubmitEditing={submitTypedName}
          />
          <Button
            variant="secondary"
            label="Use this name"
            isDisabled={typedName.trim() === ''}
            onPress={submitTypedName}
          />
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  typedName: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
