import Armchair from 'lucide-react-native/icons/armchair';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFormationLabel } from '../../domain/matchDay/matchFormat';
import {
  listMembers,
  listStarters,
  type Member,
  type Position,
  type Squad,
} from '../../domain/matchDay/squad';
import {
  isBenchFull,
  MAX_SUB_COUNT,
  moveToGroup,
  moveToPosition,
  type Group,
} from '../../domain/matchDay/squadEdits';
import { findByName, MAX_PLAYER_NAME_LENGTH } from '../../domain/team/roster';
import { collapseWhitespace } from '../../domain/text';
import { spacing } from '../../theme';
import { PlayerRow } from '../Teams/PlayerRow';
import { Button, Column, ListRow, Sheet, Text, TextField } from '../ui';

interface PlayerPickerSheetProps {
  squad: Squad;
  /** Undefined picks a substitute. */
  position?: Position;
  onEdit: (edit: (squad: Squad) => Squad) => void;
  onClose: () => void;
}

function getTitle(position: Position | undefined): string {
  if (!position) {
    return 'Add a substitute';
  }
  if (position.member) {
    return position.member.name;
  }
  return position.token.type === 'goalkeeper'
    ? 'Who plays in goal?'
    : `Who plays at ${getFormationLabel(position.token)}?`;
}

/** Chooses who takes a position or joins the bench: a known player, or a typed name. */
export function PlayerPickerSheet({
  squad: currentSquad,
  position,
  onEdit,
  onClose,
}: PlayerPickerSheetProps) {
  const [typedName, setTypedName] = useState('');
  const [error, setError] = useState<string>();
  // The lists hold still while the sheet slides away.
  const [squadAtPick, setSquadAtPick] = useState<Squad>();
  const squad = squadAtPick ?? currentSquad;
  const holder = position?.member;
  const groups = [
    { title: 'Substitutes', members: position ? squad.subs : [] },
    { title: 'Not selected', members: squad.reserves },
    {
      title: 'Starting',
      members: position
        ? listStarters(squad).filter(({ name }) => name !== holder?.name)
        : [],
    },
  ].filter(group => group.members.length > 0);

  function finish(edit: (squad: Squad) => Squad) {
    setSquadAtPick(squad);
    onEdit(edit);
  }

  function pickMember(member: Member) {
    if (position) {
      finish(current => moveToPosition(current, member, position.token.id));
    } else if (isBenchFull(squad)) {
      setError(`A match day can have up to ${MAX_SUB_COUNT} substitutes.`);
    } else {
      finish(current => moveToGroup(current, member, 'subs'));
    }
  }

  function pickTypedName() {
    const name = collapseWhitespace(typedName);
    const member = findByName(listMembers(squad), name);
    if (!name) {
      setError('Enter the player’s name.');
    } else if (member && squad.unavailable.includes(member)) {
      setError(`${member.name} is marked as unavailable.`);
    } else if (member && !squad.reserves.includes(member)) {
      setError(
        `${member.name} is already listed. For another player, add an initial.`,
      );
    } else {
      pickMember(member ?? { name });
    }
  }

  const moveHolder = (group: Group) => () =>
    holder && finish(current => moveToGroup(current, holder, group));

  return (
    <Sheet
      isFlush
      title={getTitle(position)}
      isOpen={!squadAtPick}
      onClose={onClose}
    >
      {holder && (
        <>
          <ListRow
            icon={Armchair}
            title="Move to the bench"
            trailing={null}
            onPress={moveHolder('subs')}
          />
          <ListRow
            icon={UserX}
            title="Mark as unavailable"
            trailing={null}
            onPress={moveHolder('unavailable')}
          />
          <ListRow
            icon={UserMinus}
            title="Leave out"
            trailing={null}
            onPress={moveHolder('reserves')}
          />
        </>
      )}
      <Column gap="sm" style={styles.padded}>
        <TextField
          label={holder ? 'Replace with' : 'Player name'}
          placeholder="Type a name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_PLAYER_NAME_LENGTH}
          error={error}
          value={typedName}
          onChangeText={text => {
            setError(undefined);
            setTypedName(text);
          }}
          onSubmitEditing={pickTypedName}
        />
        {(typedName !== '' || groups.length === 0) && (
          <Button label="Use this name" onPress={pickTypedName} />
        )}
      </Column>
      {groups.map(({ title, members }) => (
        <View key={title}>
          <Text
            role="heading"
            variant="overline"
            color="textSecondary"
            style={styles.padded}
          >
            {title}
          </Text>
          {members.map(member => (
            <PlayerRow
              key={member.name}
              player={member}
              trailing={null}
              onPress={() => pickMember(member)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
