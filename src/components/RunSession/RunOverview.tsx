import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import type { TrainingSession } from '../../domain/documents/types';
import { buildRunBlocks } from '../../domain/run/runPlan';
import { startRun, type RunState } from '../../domain/run/runState';
import { formatSessionTotals } from '../../domain/session/entryText';
import { EMPTY_SESSION_MESSAGE } from '../../domain/session/resolveSession';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useResolvedSession } from '../../hooks/useResolvedSession';
import { useServices } from '../../hooks/useServices';
import { WAITS_BETWEEN_BLOCKS } from '../../store/activeRun';
import { EntryRow } from '../Session/EntryRow';
import { EquipmentSection } from '../Session/EquipmentSection';
import {
  Banner,
  BottomBar,
  Button,
  Column,
  EmptyState,
  ListCard,
  ScreenHeader,
  ScrollContent,
  Section,
  SwitchRow,
  Text,
} from '../ui';

interface RunOverviewProps {
  session: TrainingSession;
  onStart: (run: RunState) => void;
}

/** What to set up, and the running order, before the timer starts. */
export function RunOverview({ session, onStart }: RunOverviewProps) {
  const navigation = useNavigation();
  const { notifications, links } = useServices();
  const resolved = useResolvedSession(session);
  const [waitsBetweenBlocks, setWaitsBetweenBlocks] =
    usePersistedValue(WAITS_BETWEEN_BLOCKS);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const blocks = buildRunBlocks(resolved.entries);

  useEffect(() => {
    void notifications
      .getPermission()
      .then(permission => setIsPermissionDenied(permission === 'denied'));
  }, [notifications]);

  async function handleStart() {
    // The timer also works on screen alone, so it starts whatever the answer is.
    await Promise.allSettled([notifications.requestPermission()]);
    onStart(
      startRun(
        { sessionId: session.id, blocks, waitsBetweenBlocks },
        Date.now(),
      ),
    );
  }

  const header = <ScreenHeader isModal title="Run session" />;
  if (resolved.exerciseCount === 0 || blocks.length === 0) {
    return (
      <>
        {header}
        <ScrollContent>
          <EmptyState
            icon={Timer}
            title={EMPTY_SESSION_MESSAGE}
            message="The timer needs an exercise that takes some time."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </>
    );
  }
  return (
    <>
      {header}
      <ScrollContent>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {session.title}
          </Text>
          <Text color="textSecondary">{formatSessionTotals(resolved)}</Text>
        </Column>
        {isPermissionDenied && (
          <Banner
            tone="yellow"
            icon={BellOff}
            message="Notifications are off, so the timer can’t signal from your pocket."
            action={{ label: 'Settings', onPress: links.openAppSettings }}
          />
        )}
        <ListCard>
          <SwitchRow
            title="Wait between exercises"
            subtitle="Pauses before each one, so you can set up and explain it."
            isOn={waitsBetweenBlocks}
            onChange={setWaitsBetweenBlocks}
          />
        </ListCard>
        <EquipmentSection resolved={resolved} />
        <Section title="Running order">
          {resolved.entries
            .filter(({ durationMin }) => durationMin > 0)
            .map(resolvedEntry => (
              <EntryRow
                key={resolvedEntry.entry.id}
                resolvedEntry={resolvedEntry}
              />
            ))}
        </Section>
      </ScrollContent>
      <BottomBar>
        <Button label="Start" icon={Play} onPress={handleStart} />
      </BottomBar>
    </>
  );
}
