import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { MatchSetupSummary } from '../../domain/documents/summary';
import { getMatchTeamSize } from '../../domain/matchDay/matchFormat';
import {
  getFormationBoard,
  getMatchTitle,
} from '../../domain/matchDay/matchDayEdits';
import { useDocument } from '../../hooks/useDocument';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { DateTile } from '../Plans/DateTile';
import { ConflictBadge } from '../Sync/ConflictBadge';
import { Badge, Column, Row, Text, TouchableCard } from '../ui';

const DRAWING_SIZE = 80;

interface MatchDayCardProps {
  summary: MatchSetupSummary;
  teamName: string;
  isToday: boolean;
}

export function MatchDayCard({
  summary,
  teamName,
  isToday,
}: MatchDayCardProps) {
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const { hasLargeText } = useWindowLayout();
  const matchDay = useDocument('matchSetup', summary.id);
  const board = useMemo(
    () => matchDay && getFormationBoard(matchDay),
    [matchDay],
  );
  const title = getMatchTitle(summary);
  const details = [teamName, summary.formationName].filter(Boolean).join(' · ');
  const teamSize = getMatchTeamSize(summary);
  const isPicked = summary.starters.length >= teamSize;
  const status = isPicked
    ? 'Line-up ready'
    : `${summary.starters.length} of ${teamSize} picked`;
  return (
    <TouchableCard
      label={[title, formatDate(summary.date, 'full'), details, status]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('MatchDay', { matchSetupId: summary.id })
      }
      style={styles.card}
    >
      <DateTile date={summary.date} isToday={isToday} />
      <Column isFlexible gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        )}
        <Row isWrapping gap="xs">
          <Badge tone={isPicked ? 'green' : 'yellow'} label={status} />
          <ConflictBadge document={summary} />
        </Row>
      </Column>
      {board && !hasLargeText && (
        <BoardThumbnail
          board={board}
          width={DRAWING_SIZE}
          height={DRAWING_SIZE}
          style={styles.drawing}
        />
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
  drawing: { borderRadius: radii.input },
});
