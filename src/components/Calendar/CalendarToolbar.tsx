import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeFilter,
  isFilterActive,
  type CalendarFilter,
} from '../../domain/calendar/filter';
import type { CalendarView } from '../../domain/calendar/pages';
import { spacing } from '../../theme';
import { Chip, IconButton } from '../ui';
import { CalendarFilterSheet } from './CalendarFilterSheet';

interface CalendarToolbarProps {
  view: CalendarView;
  filter: CalendarFilter;
  onFilterChange: (filter: CalendarFilter) => void;
  onTurnPage: (offset: number) => void;
  onToday: () => void;
}

export const CalendarToolbar = memo(function CalendarToolbar({
  view,
  filter,
  onFilterChange,
  onTurnPage,
  onToday,
}: CalendarToolbarProps) {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterLabel = describeFilter(filter);
  return (
    <View style={styles.toolbar}>
      <View style={styles.filter}>
        <Chip
          label={filterLabel}
          accessibilityLabel={`Filter, ${filterLabel}`}
          icon={SlidersHorizontal}
          isSelected={isFilterActive(filter)}
          onPress={() => setIsFilterOpen(true)}
        />
      </View>
      <IconButton
        label={`Previous ${view}`}
        icon={ChevronLeft}
        onPress={() => onTurnPage(-1)}
      />
      <Chip label="Today" onPress={onToday} />
      <IconButton
        label={`Next ${view}`}
        icon={ChevronRight}
        onPress={() => onTurnPage(1)}
      />
      <CalendarFilterSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        filter={filter}
        onChange={onFilterChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginVertical: -spacing.xs,
  },
  filter: { flex: 1, alignItems: 'flex-start' },
});
