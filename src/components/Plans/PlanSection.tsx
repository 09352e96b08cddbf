import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import type { DateKey } from '../../domain/time';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useTeamFilter } from '../../hooks/useTeams';
import { AddButton, EmptyState, type IconComponent } from '../ui';
import { PlanList } from './PlanList';

/** What a section says about its kind of plan. */
export interface PlanSectionTexts {
  icon: IconComponent;
  /** Lower case, such as "match day". */
  noun: string;
  searchHint: string;
  emptyMessage: string;
  viewerEmptyMessage: string;
}

interface PlanSectionProps<Plan> {
  texts: PlanSectionTexts;
  query: string;
  /** The plans of all teams that match `query`. */
  matches: readonly Plan[];
  renderPlan: (plan: Plan, isToday: boolean) => ReactElement;
  onCreate: () => void;
  header?: ReactElement;
}

/** A section of the Plans tab. It lists "My teams", and a search covers every team. */
export function PlanSection<
  Plan extends { id: string; date: DateKey; teamId?: string },
>({ texts, query, matches, onCreate, ...listProps }: PlanSectionProps<Plan>) {
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const { isMyTeam } = useTeamFilter();
  const isSearching = query.trim() !== '';
  const plans = useMemo(
    () => (isSearching ? matches : matches.filter(isMyTeam)),
    [matches, isSearching, isMyTeam],
  );
  const createAction = {
    label: `New ${texts.noun}`,
    onPress: () => guardEdit(onCreate),
  };

  const empty = isSearching ? (
    <EmptyState
      icon={SearchX}
      title={`No ${texts.noun}s found`}
      message={texts.searchHint}
    />
  ) : (
    <EmptyState
      icon={texts.icon}
      title={`No ${texts.noun}s ${matches.length > 0 ? 'for your teams' : 'yet'}`}
      message={isViewer ? texts.viewerEmptyMessage : texts.emptyMessage}
      action={isViewer ? undefined : { ...createAction, icon: Plus }}
    />
  );
  return (
    <>
      <PlanList {...listProps} plans={plans} empty={empty} />
      {!isViewer && (isSearching || plans.length > 0) && (
        <AddButton {...createAction} />
      )}
    </>
  );
}
