import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { getTeamName } from '../../domain/team/teamFilter';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useResumableDrafts } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useSessionResolver } from '../../hooks/useResolvedSession';
import { useTeamFilter, useTeams } from '../../hooks/useTeams';
import { PlanList } from '../Plans/PlanList';
import { AddButton, Banner, EmptyState } from '../ui';
import { SessionCard } from './SessionCard';
import { useSessionSearch } from './useSessionSearch';

export function SessionList({ query }: { query: string }) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isViewer } = useClubAccess();
  const resolve = useSessionResolver();
  const [draft] = useResumableDrafts('session');
  const teams = useTeams();
  const { isMyTeam } = useTeamFilter();
  const isSearching = query.trim() !== '';
  const matches = useSessionSearch(query);
  // A search also finds the sessions of other teams.
  const sessions = useMemo(
    () => (isSearching ? matches : matches.filter(isMyTeam)),
    [matches, isSearching, isMyTeam],
  );
  const planSession = () =>
    guardEdit(() => navigation.navigate('SessionBuilder'));

  const draftBanner =
    draft && !isViewer ? (
      <Banner
        tone="yellow"
        icon={PencilLine}
        message={`You have unsaved work on ${draft.title ? `“${draft.title}”` : 'a new session'}.`}
        action={{
          label: 'Resume',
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
        matches.length > 0 ? 'No sessions for your teams' : 'No sessions yet'
      }
      message={
        isViewer
          ? 'Sessions that your staff plan will appear here.'
          : 'Put exercises in order, then print the plan or run it on the pitch.'
      }
      action={
        isViewer ? undefined : { label: 'New session', onPress: planSession }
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
      {!isViewer && (isSearching || sessions.length > 0) && (
        <AddButton label="New session" onPress={planSession} />
      )}
    </>
  );
}
