import Check from 'lucide-react-native/icons/check';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanChoice } from '../../domain/calendar/eventForm';
import {
  getPlanTitle,
  PLAN_NOUNS,
  type PlanType,
} from '../../domain/calendar/planLinks';
import { sortPlansByProximity } from '../../domain/calendar/suggestions';
import type { TeamReference } from '../../domain/team/teamFilter';
import { createSearchMatcher, foldText } from '../../domain/text';
import type { DateKey } from '../../domain/time';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useLastSession } from '../../hooks/useLastSession';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import {
  EmptyState,
  Icon,
  ListRow,
  RecyclingList,
  SearchField,
  Sheet,
  Text,
  type SheetProps,
} from '../ui';
import { CopyLastSessionRow } from './CopyLastSessionRow';

interface PlanListProps {
  planType: PlanType;
  /** The date and the team of the event. */
  date: DateKey;
  team: TeamReference;
  choice: PlanChoice;
  onChoose: (choice: PlanChoice) => void;
}

/** Chooses an event's plan. `onChoose` runs once the sheet has left the screen. */
export function PlanPickerSheet({
  isOpen,
  onClose,
  onChoose,
  ...listProps
}: PlanListProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const [pendingChoice, setPendingChoice] = useState<PlanChoice>();

  function handleClose() {
    setPendingChoice(undefined);
    onClose();
    if (pendingChoice) {
      onChoose(pendingChoice);
    }
  }

  return (
    <Sheet
      isTall
      isOpen={isOpen && !pendingChoice}
      onClose={handleClose}
      title={`Choose a ${PLAN_NOUNS[listProps.planType]}`}
    >
      <PlanList {...listProps} onChoose={setPendingChoice} />
    </Sheet>
  );
}

function PlanList(props: PlanListProps) {
  const { planType, date, choice, onChoose } = props;
  const { formatDate } = useLocale();
  const [query, setQuery] = useState('');
  const plans = useDocumentSummaries(planType);
  const options = useMemo(
    () =>
      sortPlansByProximity(plans, date).map(plan => ({
        plan,
        searchText: foldText(`${getPlanTitle(plan)} ${plan.team ?? ''}`),
      })),
    [plans, date],
  );
  const isMatch = createSearchMatcher(query);
  const isSearching = query.trim() !== '';
  const noun = PLAN_NOUNS[planType];
  const selectedId = choice.kind === 'existing' ? choice.planId : undefined;

  return (
    <>
      {plans.length > 0 && (
        <SearchField
          placeholder={`Search ${noun}s`}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <RecyclingList
        data={options.filter(option => isMatch(option.searchText))}
        keyExtractor={option => option.plan.id}
        renderItem={({ item: { plan } }) => (
          <ListRow
            role="radio"
            aria-checked={plan.id === selectedId}
            title={getPlanTitle(plan)}
            subtitle={[
              formatDate(plan.date, 'full'),
              plan.team,
              plan.conflictSourceId && 'Conflict copy',
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={plan.id === selectedId ? <Icon icon={Check} /> : null}
            onPress={() => onChoose({ kind: 'existing', planId: plan.id })}
          />
        )}
        ListHeaderComponent={
          isSearching ? null : (
            <PlanShortcuts {...props} hasPlans={plans.length > 0} />
          )
        }
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              title={`No ${noun}s found`}
              message="Try another word."
              action={{ label: 'Clear search', onPress: () => setQuery('') }}
            />
          ) : null
        }
      />
    </>
  );
}

function PlanShortcuts({
  planType,
  date,
  team,
  choice,
  onChoose,
  hasPlans,
}: PlanListProps & { hasPlans: boolean }) {
  const lastSession = useLastSession(date, team);
  const isLinked = choice.kind === 'existing';
  const noun = PLAN_NOUNS[planType];
  return (
    <View>
      <ListRow
        icon={Plus}
        title={`New ${noun}`}
        onPress={() => onChoose({ kind: 'new' })}
      />
      {planType === 'session' && lastSession && !isLinked && (
        <CopyLastSessionRow session={lastSession} onChoose={onChoose} />
      )}
      {choice.kind !== 'none' && (
        <ListRow
          icon={Link2Off}
          title={`No ${noun}`}
          onPress={() => onChoose({ kind: 'none' })}
        />
      )}
      {hasPlans && (
        <Text variant="overline" color="textSecondary" style={styles.heading}>
          Nearest in date
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
