import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MatchSetup } from '../../domain/documents/types';
import { setFormation } from '../../domain/matchDay/matchDayEdits';
import { listStarters } from '../../domain/matchDay/squad';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import type { DraftActions } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { PlanScheduleRow } from '../Calendar/PlanScheduleRow';
import { ConflictBanner } from '../Sync/ConflictBadge';
import { Screen, ScreenHeader, ScrollContent, SegmentedControl } from '../ui';
import { LineUpBoard } from './LineUpBoard';
import { LineUpLists } from './LineUpLists';
import { LineUpShortcuts } from './LineUpShortcuts';
import { MatchActions } from './MatchActions';
import { MatchFormationSheet } from './MatchFormationSheet';
import { MatchHeading } from './MatchHeading';
import { MatchNotes } from './MatchNotes';
import { SelectionSheet } from './SelectionSheet';
import { SetPieceSection } from './SetPieceSection';
import { useLineUp } from './useLineUp';

/** In a shorter window the heading scrolls with the content. */
const MIN_FIXED_HEADING_HEIGHT = 700;
/** In a narrower window the line-up's count would wrap its tab. */
const MIN_TAB_COUNT_WIDTH = 360;

type Tab = 'formation' | 'lineUp' | 'notes';

interface MatchDayViewProps {
  matchDay: MatchSetup;
  draft: DraftActions<'matchSetup'>;
  /** The calendar event that it was opened from. */
  eventId?: string;
}

export function MatchDayView({ matchDay, draft, eventId }: MatchDayViewProps) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { remove } = useDocumentActions();
  const { formatDate } = useLocale();
  const { width, height, hasLargeText } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState<Tab>('formation');
  const [isChoosingFormation, setIsChoosingFormation] = useState(false);
  const lineUp = useLineUp(matchDay, draft.save);
  const { squad, team, players } = lineUp;
  const subtitle = [formatDate(matchDay.date), team?.name ?? matchDay.team]
    .filter(Boolean)
    .join(' · ');
  const isHeadingFixed = height >= MIN_FIXED_HEADING_HEIGHT && !hasLargeText;
  const hasRoomForCount = width >= MIN_TAB_COUNT_WIDTH && !hasLargeText;
  const editDetails = () =>
    guardEdit(() =>
      navigation.navigate('MatchDetails', { matchSetupId: matchDay.id }),
    );

  function deleteMatchDay() {
    if (draft.save() && remove(matchDay, 'Match day deleted')) {
      navigation.goBack();
    }
  }

  const heading = (
    <>
      <MatchHeading
        matchDay={matchDay}
        subtitle={subtitle}
        onEditDetails={editDetails}
        onEditFormation={() => guardEdit(() => setIsChoosingFormation(true))}
      />
      <SegmentedControl<Tab>
        value={tab}
        onChange={setTab}
        options={[
          { value: 'formation', label: 'Formation' },
          {
            value: 'lineUp',
            label: hasRoomForCount
              ? `Line-up ${listStarters(squad).length}/${squad.positions.length}`
              : 'Line-up',
          },
          { value: 'notes', label: 'Notes' },
        ]}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        title="Match day"
        actions={
          <MatchActions
            lineUp={lineUp}
            subtitle={subtitle}
            onEditDetails={editDetails}
            onDelete={deleteMatchDay}
          />
        }
      >
        {isHeadingFixed && heading}
      </ScreenHeader>
      <ScrollContent key={tab} isFullWidth>
        {!isHeadingFixed && heading}
        <ConflictBanner document={matchDay} />
        {tab !== 'notes' && <LineUpShortcuts lineUp={lineUp} />}
        {tab === 'formation' && (
          <LineUpBoard
            lineUp={lineUp}
            width={width - insets.left - insets.right - 2 * spacing.lg}
          >
            <PlanScheduleRow plan={matchDay} eventId={eventId} />
            <SetPieceSection
              matchDay={matchDay}
              onChange={setPieceIds => draft.save({ setPieceIds })}
            />
          </LineUpBoard>
        )}
        {tab === 'lineUp' && <LineUpLists lineUp={lineUp} />}
        {tab === 'notes' && (
          <MatchNotes
            notes={matchDay.notes}
            onChange={notes => draft.update({ notes })}
            onBlur={() => draft.save()}
          />
        )}
      </ScrollContent>
      <SelectionSheet lineUp={lineUp} />
      <MatchFormationSheet
        matchDay={matchDay}
        isOpen={isChoosingFormation}
        onSelect={formation =>
          draft.save(current => setFormation(current, players, formation))
        }
        onClose={() => setIsChoosingFormation(false)}
      />
    </Screen>
  );
}
