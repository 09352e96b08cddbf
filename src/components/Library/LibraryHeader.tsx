import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import type { Sport } from '../../domain/documents/types';
import { useActiveSport } from '../../hooks/useActiveSport';
import { SyncStatusBadge } from '../Sync/SyncStatusBadge';
import { IconButton, Row, SearchField, SportChips, TabHeader } from '../ui';
import { LibraryFilterSheet } from './LibraryFilterSheet';
import type { FacetFilter } from './useFacetFilter';
import type { LibraryView } from './useLibraryView';

/** One element for every render, so that a keystroke does not render the badge. */
const SYNC_BADGE = <SyncStatusBadge />;

const LibrarySportChips = memo(function LibrarySportChips({
  facetFilter,
}: {
  facetFilter: FacetFilter;
}) {
  const [, setActiveSport] = useActiveSport();

  function selectSport(sport: Sport) {
    facetFilter.updateFacets({ sport });
    setActiveSport(sport);
  }

  return (
    <SportChips
      value={facetFilter.facets.sport}
      onChange={selectSport}
      onSelectAll={() => facetFilter.updateFacets({ sport: undefined })}
    />
  );
});

export function LibraryHeader({ view }: { view: LibraryView }) {
  const { facetFilter } = view;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  return (
    <TabHeader title="Library" actions={SYNC_BADGE}>
      <Row>
        <SearchField
          placeholder="Search title, tag or objective"
          value={view.query}
          onChangeText={view.setQuery}
          style={{ flex: 1 }}
        />
        <IconButton
          label="Sort and filter"
          icon={SlidersHorizontal}
          variant={facetFilter.facets.tags?.length ? 'primary' : 'outlined'}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      <LibrarySportChips facetFilter={facetFilter} />
      <LibraryFilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        view={view}
      />
    </TabHeader>
  );
}
