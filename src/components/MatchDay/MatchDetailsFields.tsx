import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { Sport, Surface, Team } from '../../domain/documents/types';
import { getMatchTeamSize } from '../../domain/matchDay/matchFormat';
import {
  getTeamDetails,
  type MatchDetails,
} from '../../domain/matchDay/matchDayEdits';
import { SPORTS } from '../../domain/sports';
import { MAX_TEAM_SIZE } from '../../domain/team/roster';
import { parseDateKey, toDateKey } from '../../domain/time';
import { usePreference } from '../../hooks/usePreference';
import { HockeyChoices, SportChoices } from '../BoardEditor/SurfaceChoices';
import { TeamField, type TeamChoice } from '../Teams/TeamField';
import { DateTimeField, Field, FormTextField, Stepper } from '../ui';

interface MatchDetailsFieldsProps {
  form: UseFormReturn<MatchDetails>;
  /** A saved match day keeps its sport. */
  isSportLocked?: boolean;
}

export function MatchDetailsFields({
  form,
  isSportLocked,
}: MatchDetailsFieldsProps) {
  const { control, setValue } = form;
  const details = useWatch({ control }) as MatchDetails;
  const [hockeyVariant, setHockeyVariant] = usePreference('hockeyVariant');

  function updateDetails(changes: Partial<MatchDetails>) {
    for (const name of Object.keys(changes) as (keyof MatchDetails)[]) {
      setValue(name, changes[name], { shouldDirty: true });
    }
  }

  function selectSurface(sport: Sport, variant: Surface['variant']) {
    const surface = sport === 'hockey' ? { variant } : undefined;
    updateDetails({
      sport,
      surface,
      teamSize: getMatchTeamSize({ sport, surface }),
    });
  }

  function selectTeam(choice: TeamChoice, team?: Team) {
    updateDetails(team && !isSportLocked ? getTeamDetails(team) : choice);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="opponent"
        label="Opponent"
        placeholder="Harbour Town"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateTimeField
        label="Date"
        mode="date"
        value={parseDateKey(details.date)}
        onChange={date => updateDetails({ date: toDateKey(date) })}
      />
      <TeamField value={details} onChange={selectTeam} />
      {!isSportLocked && (
        <Field label="Sport">
          <SportChoices
            sports={SPORTS}
            value={details.sport}
            onChange={sport => selectSurface(sport, hockeyVariant)}
          />
        </Field>
      )}
      {details.sport === 'hockey' && (
        <Field label="Surface">
          <HockeyChoices
            value={details.surface?.variant}
            onChange={variant => {
              setHockeyVariant(variant);
              selectSurface('hockey', variant);
            }}
          />
        </Field>
      )}
      <Stepper
        label="Players a side"
        min={1}
        max={MAX_TEAM_SIZE}
        value={getMatchTeamSize(details)}
        onChange={teamSize => updateDetails({ teamSize })}
      />
    </>
  );
}
