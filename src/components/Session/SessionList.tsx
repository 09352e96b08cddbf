import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { getTeamName } from '../../domain/team/teamFilter';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useResumableDrafts } from '../../hooks/useDraft';
import { useTeams } from '../../hooks/useTeams';
import { PlanSection, type PlanSectionTexts } from '../Plans/PlanSection';
import { DraftBanner } from '../Sync/DraftBanner';
import { SessionCard } from './SessionCard';
import { useSessionSearch } from './useSessionSearch';

const TEXTS: PlanSectionTexts = {
  icon: ClipboardList,
  noun: 'session',
  searchHint: 'Search by a session’s title, its team, or an exercise in it.',
  emptyMessage:
    'Put exercises in order, then print the plan or run it on the pitch.',
  viewerEmptyMessage: 'Sessions that your staff plan will appear here.',
};

export function SessionList({ query }: { query: string }) {
  const navigation = useNavigation();
  const { isViewer } = useClubAccess();
  const [draft] = useResumableDrafts('session');
  const teams = useTeams();
  const matches = useSessionSearch(query);

  const draftBanner =
    draft && !isViewer ? (
      <DraftBanner
        title={draft.title}
        untitledName="a new session"
        onResume={() =>
          navigation.navigate('SessionBuilder', { sessionId: draft.id })
        }
      />
    ) : undefined;
  return (
    <PlanSection
      texts={TEXTS}
      query={query}
      matches={matches}
      renderPlan={(session, isToday) => (
        <SessionCard
          session={session}
          teamName={getTeamName(teams, session)}
          isToday={isToday}
        />
      )}
      header={draftBanner}
      onCreate={() => navigation.navigate('SessionBuilder')}
    />
  );
}
