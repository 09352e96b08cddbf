import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { formatUpcomingStart } from '../../domain/calendar/eventText';
import { EVENT_TYPE_LABELS } from '../../domain/calendar/eventTypes';
import {
  getEventTitle,
  PLAN_NOUNS,
  PLAN_TYPES,
} from '../../domain/calendar/planLinks';
import type { CalendarEvent } from '../../domain/documents/types';
import { toDateKey } from '../../domain/time';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useEventPlan, useOpenEvent } from '../../hooks/useEventPlan';
import { useEventTeamName } from '../../hooks/useEventTeam';
import { useLocale } from '../../hooks/useLocale';
import { usePlanSummary } from '../../hooks/usePlanSummary';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { EVENT_TYPE_ICONS } from '../Calendar/eventTypeStyles';
import { Button, Icon, Text, Touchable } from '../ui';

interface NextEventCardProps {
  event: CalendarEvent;
  nowMs: number;
}

export function NextEventCard({ event, nowMs }: NextEventCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const { hasLargeText } = useWindowLayout();
  const { isViewer } = useClubAccess();
  const openEvent = useOpenEvent();
  const { plan, isDeleted } = useEventPlan(event);
  const { description, board, isRunnable } = usePlanSummary(plan);
  const teamName = useEventTeamName(event, plan);
  const title = getEventTitle(event, plan);
  const planType = PLAN_TYPES[event.type];

  const overline =
    Date.parse(event.start) <= nowMs
      ? 'On now'
      : `Next up · ${formatUpcomingStart(event.start, toDateKey(nowMs), locale)}`;
  const details = (
    plan
      ? [teamName, description]
      : [
          teamName || EVENT_TYPE_LABELS[event.type],
          event.location,
          planType && isDeleted && `${PLAN_NOUNS[planType]} deleted`,
        ]
  )
    .filter(Boolean)
    .join(' · ');
  const open = () => openEvent(event, plan);

  function getAction() {
    if (plan && isRunnable) {
      return {
        label: 'Run session',
        icon: Play,
        onPress: () =>
          navigation.navigate('RunSession', { sessionId: plan.id }),
      };
    }
    if (!planType || (!plan && isViewer)) {
      return { label: 'See details', onPress: open };
    }
    const verb = plan ? 'Open' : 'Plan';
    return { label: `${verb} ${PLAN_NOUNS[planType]}`, onPress: open };
  }

  return (
    <View style={[styles.card, hasLargeText && styles.stacked]}>
      <View style={[styles.content, !hasLargeText && styles.flexible]}>
        <Touchable
          label={`${overline}, ${title}, ${details}`}
          onPress={open}
          style={styles.texts}
        >
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text
            variant="heading"
            color="onNavy"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="caption" color="onNavySecondary" numberOfLines={3}>
            {details}
          </Text>
        </Touchable>
        <Button
          variant="accent"
          isCompact
          style={styles.button}
          {...getAction()}
        />
      </View>
      <View
        aria-hidden
        style={[
          styles.picture,
          hasLargeText ? styles.topPicture : styles.sidePicture,
        ]}
      >
        {board ? (
          <BoardThumbnail board={board} style={styles.drawing} />
        ) : (
          <Icon icon={EVENT_TYPE_ICONS[event.type]} size={48} color="accent" />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.surface : colors.navy,
    overflow: 'hidden',
  },
  stacked: { flexDirection: 'column-reverse' },
  flexible: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.xs },
  title: { fontSize: 19, lineHeight: 24 },
  button: { alignSelf: 'flex-start' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navyRaised,
  },
  sidePicture: { width: '37%' },
  topPicture: { height: 140 },
  drawing: { flex: 1, alignSelf: 'stretch' },
}));
