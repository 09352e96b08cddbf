import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Player } from '../../domain/documents/types';
import {
  MAX_PLAYER_COUNT,
  mergePlayers,
  sortPlayers,
  type PlayerFields,
} from '../../domain/team/roster';
import { formatCount } from '../../domain/text';
import { useEditGuard } from '../../hooks/useEditGuard';
import { showFlash } from '../../services/flashMessage';
import { Button, Card, ListCard, Row, Section, Text } from '../ui';
import { PasteRosterSheet } from './PasteRosterSheet';
import { PlayerRow } from './PlayerRow';
import { PlayerSheet } from './PlayerSheet';

interface RosterSectionProps {
  players: readonly Player[];
  isReadOnly: boolean;
  onChange: (edit: (players: Player[]) => Player[]) => void;
}

export function RosterSection({
  players,
  isReadOnly,
  onChange,
}: RosterSectionProps) {
  const guardEdit = useEditGuard();
  const [openSheet, setOpenSheet] = useState<'add' | 'paste'>();
  const [editedPlayer, setEditedPlayer] = useState<Player>();
  const closeSheet = () => setOpenSheet(undefined);
  const addPlayers = (additions: PlayerFields[]) =>
    onChange(current => mergePlayers(current, additions, createUuid));

  function openNewPlayer() {
    if (players.length < MAX_PLAYER_COUNT) {
      setOpenSheet('add');
    } else {
      showFlash({
        type: 'danger',
        message: `A team can have up to ${MAX_PLAYER_COUNT} players.`,
      });
    }
  }

  function updatePlayer({ id }: Player, fields: PlayerFields) {
    onChange(current =>
      current.map(player => (player.id === id ? { id, ...fields } : player)),
    );
  }

  return (
    <Section title="Players" detail={formatCount(players.length, 'player')}>
      {!isReadOnly && (
        <Row isWrapping>
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label="Paste a list"
            onPress={() => guardEdit(() => setOpenSheet('paste'))}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label="Add player"
            onPress={() => guardEdit(openNewPlayer)}
            style={styles.button}
          />
        </Row>
      )}
      {players.length === 0 ? (
        <Card>
          <Text color="textSecondary" align="center">
            {isReadOnly
              ? 'This team has no players yet.'
              : 'Paste your squad from a spreadsheet or a message, and line-ups can fill themselves.'}
          </Text>
        </Card>
      ) : (
        <ListCard>
          {sortPlayers(players).map(player => (
            <PlayerRow
              key={player.id}
              player={player}
              onPress={
                isReadOnly
                  ? undefined
                  : () => guardEdit(() => setEditedPlayer(player))
              }
            />
          ))}
        </ListCard>
      )}
      <PasteRosterSheet
        isOpen={openSheet === 'paste'}
        players={players}
        onConfirm={addPlayers}
        onClose={closeSheet}
      />
      <PlayerSheet
        isOpen={openSheet === 'add'}
        players={players}
        onSubmit={fields => addPlayers([fields])}
        onClose={closeSheet}
      />
      {editedPlayer && (
        <PlayerSheet
          isOpen
          player={editedPlayer}
          players={players}
          onSubmit={fields => updatePlayer(editedPlayer, fields)}
          onRemove={() =>
            onChange(current =>
              current.filter(({ id }) => id !== editedPlayer.id),
            )
          }
          onClose={() => setEditedPlayer(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
