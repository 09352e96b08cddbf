import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPlanRows } from '../../domain/planSections';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import {
  ADD_BUTTON_CLEARANCE,
  RecyclingList,
  ScrollContent,
  Text,
} from '../ui';

const CELL_PADDING = 6;

interface PlanListProps<Plan> {
  plans: readonly Plan[];
  renderPlan: (plan: Plan, isToday: boolean) => ReactElement;
  /** Shown above the plans, and above `empty`. */
  header?: ReactElement;
  empty: ReactElement;
}

/** Dated plans by month: upcoming ones first, then past ones from the most recent. */
export function PlanList<Plan extends { id: string; date: DateKey }>({
  plans,
  renderPlan,
  header,
  empty,
}: PlanListProps<Plan>) {
  const today = useToday();
  const { formatDate } = useLocale();
  const { isWide, hasLargeText } = useWindowLayout();
  const columnCount = isWide && !hasLargeText ? 2 : 1;
  const rows = useMemo(() => listPlanRows(plans, today), [plans, today]);

  if (rows.length === 0) {
    return (
      <ScrollContent>
        {header}
        {empty}
      </ScrollContent>
    );
  }
  return (
    <RecyclingList
      key={columnCount}
      data={rows}
      numColumns={columnCount}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      overrideItemLayout={(layout, row) => {
        layout.span = row.type === 'heading' ? columnCount : 1;
      }}
      renderItem={({ item: row }) =>
        row.type === 'plan' ? (
          <View style={styles.cell}>
            {renderPlan(row.plan, row.plan.date === today)}
          </View>
        ) : (
          <Text
            role="heading"
            variant="overline"
            color="textSecondary"
            style={styles.heading}
          >
            {`${row.isPast ? 'Past' : 'Upcoming'} · ${formatDate(row.date, 'monthYear')}`}
          </Text>
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  header: { paddingHorizontal: CELL_PADDING, paddingTop: spacing.sm },
  heading: { padding: CELL_PADDING, paddingTop: spacing.md, paddingBottom: 2 },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
