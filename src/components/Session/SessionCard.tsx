import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import type { TrainingSession } from '../../domain/documents/types';
import { formatSessionTotals } from '../../domain/session/entryText';
import { useLocale } from '../../hooks/useLocale';
import { useResolvedSession } from '../../hooks/useResolvedSession';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { ExerciseThumbnail } from '../Board/ExerciseThumbnail';
import { DateTile } from '../Plans/DateTile';
import { ConflictBadge } from '../Sync/ConflictBadge';
import { Card, IconButton, Row, Text, Touchable } from '../ui';
import { LoadChart } from './LoadChart';

const THUMBNAIL_COUNT = 4;
const THUMBNAIL_HEIGHT = 54;

/** The first few boards in equal columns. The last column counts the rest. */
function ThumbnailStrip({ exerciseIds }: { exerciseIds: string[] }) {
  const styles = useStyles();
  const hiddenCount = exerciseIds.length - THUMBNAIL_COUNT + 1;
  const columns = Array.from({ length: THUMBNAIL_COUNT }, (_, index) => {
    const exerciseId = exerciseIds[index];
    if (index === THUMBNAIL_COUNT - 1 && hiddenCount > 1) {
      return (
        <View key={index} style={[styles.thumbnail, styles.hiddenCount]}>
          <Text
            variant="subheading"
            color="textSecondary"
          >{`+${hiddenCount}`}</Text>
        </View>
      );
    }
    return exerciseId ? (
      <ExerciseThumbnail
        key={index}
        exerciseId={exerciseId}
        style={styles.thumbnail}
      />
    ) : (
      <View key={index} style={styles.thumbnail} />
    );
  });
  return <Row>{columns}</Row>;
}

interface SessionCardProps {
  session: TrainingSession;
  teamName: string;
  isToday: boolean;
}

export const SessionCard = memo(function SessionCard({
  session,
  teamName,
  isToday,
}: SessionCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const resolved = useResolvedSession(session);
  const { id: sessionId, title, date } = session;
  const exerciseIds = resolved.entries.flatMap(
    ({ exercise }) => exercise?.id ?? [],
  );
  const details = [teamName, formatSessionTotals(resolved)]
    .filter(Boolean)
    .join(' · ');
  const isRunnable = isToday && exerciseIds.length > 0;
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        label={`${title}, ${formatDate(date, 'full')}, ${details}`}
        onPress={() => navigation.navigate('SessionBuilder', { sessionId })}
        style={styles.content}
      >
        <Row gap="md" style={isRunnable && styles.runnableHeading}>
          <DateTile date={date} isToday={isToday} />
          <View style={styles.texts}>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
            <ConflictBadge document={session} />
          </View>
        </Row>
        {exerciseIds.length > 0 && <ThumbnailStrip exerciseIds={exerciseIds} />}
        {resolved.plannedLoad > 0 && (
          <Row gap="md" style={styles.load}>
            <View style={styles.chart}>
              <LoadChart entries={resolved.entries} height={18} />
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {`Planned load ${resolved.plannedLoad}`}
            </Text>
          </Row>
        )}
      </Touchable>
      {isRunnable && (
        <IconButton
          label={`Run ${title}`}
          icon={Play}
          variant="primary"
          onPress={() => navigation.navigate('RunSession', { sessionId })}
          style={styles.runButton}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 10, padding: spacing.md },
  runnableHeading: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  thumbnail: { flex: 1, height: THUMBNAIL_HEIGHT, borderRadius: radii.input },
  hiddenCount: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  load: { alignItems: 'flex-end' },
  chart: { flex: 1 },
  runButton: {
    position: 'absolute',
    top: spacing.md + 2,
    right: spacing.md,
    borderRadius: radii.pill,
  },
}));
