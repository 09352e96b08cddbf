import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { searchSessions } from '../../domain/session/searchSessions';
import { getTeamName } from '../../domain/team/teamFilter';
import { useClubAccess } from '../../hooks/useClubAccess';
import {
  useDocumentSummaries,
  useDocumentSummaryMap,
} from '../../hooks/useDocumentSummaries';
import { useResumableDrafts } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useSessionResolver } from '../../hooks/useResolvedSession';
import { useTeamFilter, useTeams } from '../../hooks/useTeams';
import { PlanList } from '../Plans/PlanList';
import { AddButton, Banner, EmptyState } from '../ui';
import { SessionCard } from './SessionCard';

export function SessionList({ query }: { query: string }) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isViewer } = useClubAccess();
  const allSessions = useDocumentSummaries('session');
  const exercises = useDocumentSummaryMap('exercise');
  const resolve = useSessionResolver();
  const [draft] = useResumableDrafts('session');
  const teams = useTeams();
  const { isMyTeam } = useTeamFilter();
  const isSearching = query.trim() !== '';
  const sessions = useMemo(
    () =>
      isSearching
        ? searchSessions(allSessions, query, exercises)
        : allSessions.filter(isMyTeam),
    [allSessions, isSearching, query, exercises, isMyTeam],
  );
  const planSession = () =>
    guardEdit(() => navigation.navigate('SessionBuilder'));

  const draftBanner =
    draft && !isViewer ? (
      <Banner
        tone="yellow"
        icon={PencilLine}
        message={`${draft.title || 'A new session'} has unsaved changes.`}
        action={{
          label: 'Continue',
          onPress: () =>
            navigation.navigate('SessionBuilder', { sessionId: draft.id }),
        }}
      />
    ) : undefined;
  const empty = isSearching ? (
    <EmptyState
      icon={SearchX}
      title="No sessions found"
      message="Search by a session’s title, its team, or an exercise in it."
    />
  ) : (
    <EmptyState
      icon={ClipboardList}
      title={
        allSessions.length > 0
          ? 'No sessions for your teams'
          : 'No sessions yet'
      }
      message={
        isViewer
          ? 'Sessions that your staff plan will appear here.'
          : 'Put exercises in order, then print the plan or run it on the pitch.'
      }
      action={
        isViewer ? undefined : { label: 'Plan a session', onPress: planSession }
      }
    />
  );
  return (
    <>
      <PlanList
        plans={sessions}
        renderPlan={(session, isToday) => (
          <SessionCard
            session={session}
            resolved={resolve(session)}
            teamName={getTeamName(teams, session)}
            isToday={isToday}
          />
        )}
        header={draftBanner}
        empty={empty}
      />
      {!isViewer && <AddButton label="New session" onPress={planSession} />}
    </>
  );
}
