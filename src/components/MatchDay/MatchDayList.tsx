import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import type { MatchSetupSummary } from '../../domain/documents/summary';
import { createItemSearch } from '../../domain/search';
import { getTeamName } from '../../domain/team/teamFilter';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useTeams } from '../../hooks/useTeams';
import { PlanSection, type PlanSectionTexts } from '../Plans/PlanSection';
import { MatchDayCard } from './MatchDayCard';

const TEXTS: PlanSectionTexts = {
  icon: Trophy,
  noun: 'match day',
  searchHint: 'Search by the opponent, the team, or a player.',
  emptyMessage:
    'Pick a formation and a line-up, then print the team sheet or share it.',
  viewerEmptyMessage: 'Line-ups that your staff pick will appear here.',
};

export function MatchDayList({ query }: { query: string }) {
  const navigation = useNavigation();
  const teams = useTeams();
  const summaries = useDocumentSummaries('matchSetup');
  const searchMatchDays = useMemo(
    () =>
      createItemSearch<MatchSetupSummary>(summary => [
        `vs ${summary.opponent}`,
        getTeamName(teams, summary),
        ...summary.starters,
        ...summary.subs,
      ]),
    [teams],
  );
  const matches = useMemo(
    () => searchMatchDays(summaries, query),
    [searchMatchDays, summaries, query],
  );
  return (
    <PlanSection
      texts={TEXTS}
      query={query}
      matches={matches}
      renderPlan={(summary, isToday) => (
        <MatchDayCard
          summary={summary}
          teamName={getTeamName(teams, summary)}
          isToday={isToday}
        />
      )}
      onCreate={() => navigation.navigate('MatchDay')}
    />
  );
}
