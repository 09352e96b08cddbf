import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Player } from '../../domain/documents/types';
import { parseRoster, type RosterLine } from '../../domain/team/parseRoster';
import {
  findByName,
  MAX_PLAYER_COUNT,
  type PlayerFields,
} from '../../domain/team/roster';
import { formatCount } from '../../domain/text';
import { Banner, Button, Sheet, TextField } from '../ui';
import { RosterPreview } from './RosterPreview';

interface Preview {
  lines: RosterLine[];
  includedLines: RosterLine[];
}

interface PasteRosterSheetProps {
  isOpen: boolean;
  players: readonly Player[];
  onConfirm: (additions: PlayerFields[]) => void;
  onClose: () => void;
}

function getConfirmLabel(newCount: number, updateCount: number): string {
  if (updateCount === 0) {
    return `Add ${formatCount(newCount, 'player')}`;
  }
  return newCount === 0
    ? `Update ${formatCount(updateCount, 'player')}`
    : `Add ${newCount} and update ${updateCount}`;
}

/** Takes a pasted list, then shows how it was read. The text stays until it has been added. */
export function PasteRosterSheet({
  isOpen,
  players,
  onConfirm,
  onClose,
}: PasteRosterSheetProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [preview, setPreview] = useState<Preview>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const additions =
    preview?.includedLines.flatMap(line => line.player ?? []) ?? [];
  const newCount = additions.filter(
    ({ name }) => !findByName(players, name),
  ).length;
  const surplusCount = players.length + newCount - MAX_PLAYER_COUNT;

  function showPreview() {
    const { lines, error: parseError } = parseRoster(text);
    if (!lines.some(line => line.player)) {
      setError(
        parseError ?? 'No names found. Put each player on a line of their own.',
      );
      return;
    }
    setError(undefined);
    setPreview({
      lines,
      includedLines: lines.filter(line => line.player && !line.isHeading),
    });
  }

  function toggleLine(
    { lines, includedLines }: Preview,
    toggledLine: RosterLine,
  ) {
    setPreview({
      lines,
      includedLines: lines.filter(
        line => includedLines.includes(line) !== (line === toggledLine),
      ),
    });
  }

  function handleClose() {
    if (isConfirmed) {
      onConfirm(additions);
      setText('');
    }
    setIsConfirmed(false);
    setPreview(undefined);
    onClose();
  }

  const previewFooter = (
    <>
      {surplusCount > 0 && (
        <Banner
          tone="red"
          message={`A team can have up to ${MAX_PLAYER_COUNT} players. Untick ${surplusCount}.`}
        />
      )}
      <Button
        label={getConfirmLabel(newCount, additions.length - newCount)}
        isDisabled={additions.length === 0 || surplusCount > 0}
        onPress={() => setIsConfirmed(true)}
      />
      <Button
        variant="secondary"
        label="Edit the list"
        onPress={() => setPreview(undefined)}
      />
    </>
  );
  return (
    <Sheet
      title={preview ? 'Check the players' : 'Paste a list'}
      isOpen={isOpen && !isConfirmed}
      onClose={handleClose}
      footer={
        preview ? (
          previewFooter
        ) : (
          <Button label="Preview" onPress={showPreview} />
        )
      }
    >
      {preview ? (
        <RosterPreview
          {...preview}
          players={players}
          onToggle={line => toggleLine(preview, line)}
        />
      ) : (
        <TextField
          multiline
          label="Player list"
          hint="From a spreadsheet or a message, one player a line. Numbers and positions are optional."
          placeholder={
            '1 Jonas Adler GK\nEmil Lund 2\nTiago Costa, 3, Left back'
          }
          error={error}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.list}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { height: 200 } });
