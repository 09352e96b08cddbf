import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { Sport } from '../../domain/documents/types';
import { useActiveSport } from '../../hooks/useActiveSport';
import { SyncStatusBadge } from '../Sync/SyncStatusBadge';
import { IconButton, Row, SearchField, SportChips, TabHeader } from '../ui';
import { LibraryFilterSheet } from './LibraryFilterSheet';
import type { LibraryView } from './useLibraryView';

export function LibraryHeader({ view }: { view: LibraryView }) {
  const { filter, updateFilter } = view;
  const [, setActiveSport] = useActiveSport();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  function selectSport(sport: Sport) {
    updateFilter({ sport });
    setActiveSport(sport);
  }

  return (
    <TabHeader title="Library" actions={<SyncStatusBadge />}>
      <Row>
        <SearchField
          placeholder="Search title, tag or objective"
          value={filter.query ?? ''}
          onChangeText={query => updateFilter({ query })}
          style={{ flex: 1 }}
        />
        <IconButton
          label="Sort and filter"
          icon={SlidersHorizontal}
          variant={filter.tags?.length ? 'primary' : 'outlined'}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      <SportChips
        value={filter.sport}
        onChange={selectSport}
        onSelectAll={() => updateFilter({ sport: undefined })}
      />
      <LibraryFilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        view={view}
      />
    </TabHeader>
  );
}
