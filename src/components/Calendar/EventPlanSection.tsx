import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Link2 from 'lucide-react-native/icons/link-2';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NO_PLAN, type PlanChoice } from '../../domain/calendar/eventForm';
import {
  getLinkedPlan,
  getPlanTitle,
  PLAN_NOUNS,
  type PlanType,
} from '../../domain/calendar/planLinks';
import { DOCUMENT_TYPE_LABELS } from '../../domain/documents/labels';
import type {
  CalendarEvent,
  MatchSetup,
  TrainingSession,
} from '../../domain/documents/types';
import { toDateKey } from '../../domain/time';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useEventActions } from '../../hooks/useEventActions';
import {
  getPlanRoute,
  useEventPlan,
  useOpenEvent,
  type PlanRouteParameters,
} from '../../hooks/useEventPlan';
import { useLastSession } from '../../hooks/useLastSession';
import { usePlanSummary } from '../../hooks/usePlanSummary';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import { Banner, Button, Card, ListCard, ListRow, Section, Text } from '../ui';
import { CopyLastSessionRow } from './CopyLastSessionRow';
import { PlanPickerSheet } from './PlanPickerSheet';

interface EventPlanSectionProps {
  event: CalendarEvent;
  planType: PlanType;
}

/** The plan of an event, or the ways to give it one. */
export function EventPlanSection({ event, planType }: EventPlanSectionProps) {
  const { plan, isDeleted } = useEventPlan(event);
  const { isViewer } = useClubAccess();
  const { restore } = useDocumentActions();
  const guardEdit = useEditGuard();
  const noun = PLAN_NOUNS[planType];
  const restorePlan = () =>
    guardEdit(() => restore(getLinkedPlan(event) ?? []));
  return (
    <Section title={DOCUMENT_TYPE_LABELS[planType]}>
      {plan && <LinkedPlan event={event} plan={plan} />}
      {isDeleted && (
        <Banner
          tone="yellow"
          icon={FileX}
          message={`The linked ${noun} was deleted.`}
          action={
            isViewer ? undefined : { label: 'Restore', onPress: restorePlan }
          }
        />
      )}
      {!plan && !isViewer && <PlanOptions event={event} planType={planType} />}
      {!plan && isViewer && !isDeleted && (
        <Text color="textSecondary">No {noun} has been linked yet.</Text>
      )}
    </Section>
  );
}

function LinkedPlan({
  event,
  plan,
}: {
  event: CalendarEvent;
  plan: TrainingSession | MatchSetup;
}) {
  const navigation = useNavigation();
  const { description, board, isRunnable } = usePlanSummary(plan);
  const openEvent = useOpenEvent();

  function openPlan() {
    const routes = navigation.getState()?.routes ?? [];
    const previous = routes[routes.length - 2]?.params as PlanRouteParameters;
    if ([previous?.sessionId, previous?.matchSetupId].includes(plan.id)) {
      navigation.goBack();
    } else {
      openEvent(event, plan);
    }
  }

  return (
    <>
      <Card isFlush>
        {board && <BoardThumbnail board={board} style={styles.drawing} />}
        <ListRow
          title={getPlanTitle(plan)}
          subtitle={description}
          onPress={openPlan}
        />
      </Card>
      {isRunnable && (
        <Button
          label="Run session"
          icon={Play}
          onPress={() =>
            navigation.navigate('RunSession', { sessionId: plan.id })
          }
        />
      )}
    </>
  );
}

function PlanOptions({ event, planType }: EventPlanSectionProps) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { choosePlan } = useEventActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = toDateKey(event.start);
  const lastSession = useLastSession(date, event);
  const noun = PLAN_NOUNS[planType];

  function applyChoice(choice: PlanChoice) {
    guardEdit(() => {
      const plan = choosePlan(event, choice);
      if (choice.kind === 'new' || (choice.kind === 'copy' && plan)) {
        navigation.navigate(...getPlanRoute(event, planType, plan?.id));
      }
    });
  }

  return (
    <>
      <ListCard>
        {planType === 'session' && lastSession && (
          <CopyLastSessionRow session={lastSession} onChoose={applyChoice} />
        )}
        <ListRow
          icon={Plus}
          title={`New ${noun}`}
          onPress={() => applyChoice({ kind: 'new' })}
        />
        <ListRow
          icon={Link2}
          title={`Choose a ${noun}`}
          onPress={() => guardEdit(() => setIsPickerOpen(true))}
        />
      </ListCard>
      <PlanPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        planType={planType}
        date={date}
        team={event}
        choice={NO_PLAN}
        onChoose={applyChoice}
      />
    </>
  );
}

const styles = StyleSheet.create({ drawing: { aspectRatio: 1.9 } });
