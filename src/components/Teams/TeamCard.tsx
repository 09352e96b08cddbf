import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Team } from '../../domain/documents/types';
import {
  createMatchDay,
  getFormationBoard,
  getTeamDetails,
} from '../../domain/matchDay/matchDayEdits';
import { describeTeam } from '../../domain/team/teamText';
import { radii, spacing } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { ConflictBadge } from '../Sync/ConflictBadge';
import { Column, Icon, Text, TouchableCard } from '../ui';

const DRAWING_SIZE = 72;

export function TeamCard({
  team,
  onPress,
}: {
  team: Team;
  onPress: () => void;
}) {
  const board = useMemo(
    () =>
      getFormationBoard(
        createMatchDay({ ...getTeamDetails(team), opponent: '', date: '' }),
      ),
    [team],
  );
  return (
    <TouchableCard
      label={`${team.name}, ${describeTeam(team)}`}
      onPress={onPress}
      style={styles.card}
    >
      <BoardThumbnail
        board={board}
        width={DRAWING_SIZE}
        height={DRAWING_SIZE}
        style={styles.drawing}
      />
      <Column isFlexible gap="xs" style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {team.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeTeam(team)}
        </Text>
        <ConflictBadge document={team} />
      </Column>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  drawing: { borderRadius: radii.input },
  texts: { alignItems: 'flex-start' },
});
