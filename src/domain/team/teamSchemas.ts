import { object, string } from 'yup';
import type { Player } from '../documents/types';
import { collapseWhitespace } from '../text';
import { createTitleSchema } from '../titleSchema';
import {
  findByName,
  MAX_POSITION_LENGTH,
  MAX_SHIRT_NUMBER,
  type PlayerFields,
} from './roster';

export interface PlayerFormValues {
  name: string;
  number: string;
  position: string;
}

/** Plans may name a team by its name alone, so it differs from those of `otherTeams`. */
export function createTeamNameSchema(otherTeams: readonly { name: string }[]) {
  return createTitleSchema('Give the team a name.').test(
    'unique',
    'The club already has a team with this name.',
    name => !findByName(otherTeams, name),
  );
}

/** Line-ups list players by name, so it differs from those of `otherPlayers`. */
function createPlayerNameSchema(otherPlayers: readonly { name: string }[]) {
  return createTitleSchema('Enter the player’s name.').test(
    'unique',
    'Another player has this name. Add an initial to tell them apart.',
    name => !findByName(otherPlayers, name),
  );
}

export function createPlayerSchema(otherPlayers: readonly Player[]) {
  return object({
    name: createPlayerNameSchema(otherPlayers),
    number: string()
      .defined()
      .transform(text => text.replace('#', '').trim())
      .matches(
        /^\d{0,3}$/,
        `Use a whole number from 0 to ${MAX_SHIRT_NUMBER}.`,
      ),
    position: string()
      .defined()
      .transform(collapseWhitespace)
      .max(MAX_POSITION_LENGTH, `Use up to ${MAX_POSITION_LENGTH} characters.`),
  });
}

export function toPlayerFormValues(player?: Player): PlayerFormValues {
  return {
    name: player?.name ?? '',
    number: String(player?.number ?? ''),
    position: player?.position ?? '',
  };
}

export function toPlayerFields(values: PlayerFormValues): PlayerFields {
  return {
    name: values.name,
    number: values.number === '' ? undefined : Number(values.number),
    position: values.position || undefined,
  };
}
