import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { MatchDayList } from '../../components/MatchDay/MatchDayList';
import { NoteList } from '../../components/Notes/NoteList';
import { SessionList } from '../../components/Session/SessionList';
import {
  Screen,
  SearchField,
  SegmentedControl,
  TabHeader,
} from '../../components/ui';
import type { TabParameters } from '../../navigators/routeParameters';

const SECTIONS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'matchDays', label: 'Match days' },
  { value: 'notes', label: 'Notes' },
] as const;

const SEARCH_PLACEHOLDERS = {
  sessions: 'Search sessions',
  matchDays: 'Search match days',
  notes: 'Search notes',
};

export function PlansScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParameters, 'Plans'>) {
  const section = route.params?.section ?? 'sessions';
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <TabHeader title="Plans">
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={chosenSection => {
            setQuery('');
            navigation.setParams({ section: chosenSection });
          }}
        />
        <SearchField
          placeholder={SEARCH_PLACEHOLDERS[section]}
          value={query}
          onChangeText={setQuery}
        />
      </TabHeader>
      {section === 'sessions' && <SessionList query={query} />}
      {section === 'matchDays' && <MatchDayList query={query} />}
      {section === 'notes' && <NoteList query={query} />}
    </Screen>
  );
}
