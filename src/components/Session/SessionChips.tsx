import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { TrainingSession } from '../../domain/documents/types';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { getTeamName } from '../../domain/team/teamFilter';
import { parseDateKey, toDateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { useTeams } from '../../hooks/useTeams';
import { TeamField } from '../Teams/TeamField';
import { Chip, ChipRow, DateTimeField, MenuSheet } from '../ui';

interface SessionChipsProps {
  session: TrainingSession;
  /** Without it the chips are plain text. */
  onChange?: (changes: Partial<TrainingSession>) => void;
}

/** A session's date, team and sport. */
export function SessionChips({ session, onChange }: SessionChipsProps) {
  const { formatDate } = useLocale();
  const teamName = getTeamName(useTeams(), session);
  const [isSportOpen, setIsSportOpen] = useState(false);
  const sportLabel = SPORT_LABELS[session.sport];
  if (!onChange) {
    return (
      <ChipRow>
        <Chip icon={Calendar} label={formatDate(session.date)} />
        {teamName !== '' && <Chip icon={Users} label={teamName} />}
        <Chip label={sportLabel} />
      </ChipRow>
    );
  }
  return (
    <ChipRow>
      <DateTimeField
        isChip
        label="Date"
        mode="date"
        value={parseDateKey(session.date)}
        onChange={date => onChange({ date: toDateKey(date) })}
      />
      <TeamField
        isChip
        value={session}
        onChange={(choice, team) =>
          onChange({
            ...choice,
            ...(team &&
              session.exerciseIds.length === 0 && { sport: team.sport }),
          })
        }
      />
      <Chip
        label={sportLabel}
        accessibilityLabel={`Sport, ${sportLabel}`}
        onPress={() => setIsSportOpen(true)}
      />
      <MenuSheet
        title="Sport"
        isOpen={isSportOpen}
        onClose={() => setIsSportOpen(false)}
        items={SPORTS.map(sport => ({
          label: SPORT_LABELS[sport],
          isSelected: sport === session.sport,
          onPress: () => onChange({ sport }),
        }))}
      />
    </ChipRow>
  );
}
