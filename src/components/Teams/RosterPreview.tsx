import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import type { Player } from '../../domain/documents/types';
import type { RosterLine } from '../../domain/team/parseRoster';
import { findByName } from '../../domain/team/roster';
import { spacing } from '../../theme';
import { CheckMark, Column, Icon, ListCard, Row, Text, Touchable } from '../ui';
import { ShirtNumber } from './ShirtNumber';

interface PreviewRowProps {
  line: RosterLine;
  isIncluded: boolean;
  isUpdate: boolean;
  onToggle: () => void;
}

function PreviewRow({ line, isIncluded, isUpdate, onToggle }: PreviewRowProps) {
  const { player, lineNumber } = line;
  const title =
    player && (isIncluded || !line.isHeading) ? player.name : line.text;
  const detail = [player?.position, isUpdate && 'Already on the team']
    .filter(Boolean)
    .join(' · ');
  const isOverruled = line.isHeading && isIncluded;
  const issue =
    line.issue && !isOverruled ? `Line ${lineNumber}: ${line.issue}` : '';
  const texts = (
    <Column isFlexible gap="xs">
      <Text
        variant="subheading"
        numberOfLines={2}
        color={isIncluded ? 'text' : 'textSecondary'}
      >
        {title}
      </Text>
      {detail !== '' && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {issue !== '' && (
        <Text
          variant="caption"
          color={player || line.isHeading ? 'warning' : 'danger'}
        >
          {issue}
        </Text>
      )}
    </Column>
  );
  if (!player) {
    return (
      <Row gap="md" style={styles.row}>
        {texts}
        <Icon
          icon={CircleAlert}
          color={line.isHeading ? 'warning' : 'danger'}
        />
      </Row>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      label={[player.number, title, detail, issue]
        .filter(part => part || part === 0)
        .join(', ')}
      onPress={onToggle}
    >
      <Row gap="md" style={styles.row}>
        {(isIncluded || !line.isHeading) && (
          <ShirtNumber player={player} isMuted={!isIncluded} />
        )}
        {texts}
        <CheckMark isChecked={isIncluded} />
      </Row>
    </Touchable>
  );
}

interface RosterPreviewProps {
  lines: readonly RosterLine[];
  includedLines: readonly RosterLine[];
  /** The team's present roster. */
  players: readonly Player[];
  onToggle: (line: RosterLine) => void;
}

/** How each pasted line was read. Lines that need a look come first. */
export function RosterPreview({
  lines,
  includedLines,
  players,
  onToggle,
}: RosterPreviewProps) {
  const orderedLines = [
    ...lines.filter(line => line.issue),
    ...lines.filter(line => !line.issue),
  ];
  return (
    <ListCard>
      {orderedLines.map(line => (
        <PreviewRow
          key={`${line.lineNumber} ${lines.indexOf(line)}`}
          line={line}
          isIncluded={includedLines.includes(line)}
          isUpdate={!!line.player && !!findByName(players, line.player.name)}
          onToggle={() => onToggle(line)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
