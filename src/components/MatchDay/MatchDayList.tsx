import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import { getTeamName } from '../../domain/team/teamFilter';
import { createSearchMatcher, foldText } from '../../domain/text';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useTeamFilter, useTeams } from '../../hooks/useTeams';
import { PlanList } from '../Plans/PlanList';
import { AddButton, EmptyState } from '../ui';
import { MatchDayCard } from './MatchDayCard';

/** The match days of "My teams" that match `query` by opponent, team or player. */
export function MatchDayList({ query }: { query: string }) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isViewer } = useClubAccess();
  const teams = useTeams();
  const { isMyTeam } = useTeamFilter();
  const summaries = useDocumentSummaries('matchSetup');
  const matchDays = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return summaries.filter(isMyTeam).filter(summary => {
      const { opponent, starters, subs } = summary;
      return (
        !query ||
        isMatch(
          foldText(
            [
              'vs',
              opponent,
              getTeamName(teams, summary),
              ...starters,
              ...subs,
            ].join(' '),
          ),
        )
      );
    });
  }, [summaries, teams, isMyTeam, query]);
  const planMatchDay = () => guardEdit(() => navigation.navigate('MatchDay'));

  const empty = query.trim() ? (
    <EmptyState
      icon={SearchX}
      title="No match days found"
      message="Search by the opponent, the team, or a player."
    />
  ) : (
    <EmptyState
      icon={Trophy}
      title={
        summaries.length > 0
          ? 'No match days for your teams'
          : 'No match days yet'
      }
      message={
        isViewer
          ? 'Line-ups that your staff pick will appear here.'
          : 'Pick a formation and a line-up, then print the team sheet or share it.'
      }
      action={
        isViewer ? undefined : { label: 'Plan a match', onPress: planMatchDay }
      }
    />
  );
  return (
    <>
      <PlanList
        plans={matchDays}
        renderPlan={(summary, isToday) => (
          <MatchDayCard
            summary={summary}
            teamName={getTeamName(teams, summary)}
            isToday={isToday}
          />
        )}
        empty={empty}
      />
      {!isViewer && <AddButton label="New match day" onPress={planMatchDay} />}
    </>
  );
}
