import moment, { type Moment } from 'moment';
import { v5 as createNamedUuid } from 'uuid';
import type {
  ClubDocument,
  DocumentContent,
  DocumentOfType,
  DocumentType,
  Team,
} from '../../src/domain/documents/types';
import { createMatchDay } from '../../src/domain/matchDay/matchDayEdits';
import { readSquad } from '../../src/domain/matchDay/squad';
import {
  fillFromTeam,
  moveToGroup,
} from '../../src/domain/matchDay/squadEdits';
import { writeSquad } from '../../src/domain/matchDay/writeSquad';
import { createSession } from '../../src/domain/session/createSession';
import { addExercises, insertEntries } from '../../src/domain/session/entries';
import { parseRoster } from '../../src/domain/team/parseRoster';
import { buildTemplateExercise } from '../../src/domain/templates/buildTemplate';
import { TEMPLATES } from '../../src/domain/templates/templates';
import { DATE_KEY_FORMAT } from '../../src/domain/time';
import { CLUB_DRILLS } from './clubDrills';
import { DEMO_TEAMS, type DemoTeamKey } from './demoRosters';
import {
  DEMO_NOTES,
  GAME_SLOTS,
  MATCH_NOTES,
  TRAINING_SLOTS,
  type GameSlot,
  type TrainingSlot,
  type WeeklySlot,
} from './demoSchedule';

const WEEK_OFFSETS = [-2, -1, 0, 1, 2];
/** Later weeks are in the calendar and not planned yet. */
const LAST_PLANNED_WEEK_OFFSET = 1;
const TRAINING_MINUTES = 75;
const GAME_MINUTES = 105;

interface DemoContext {
  clubId: string;
  now: Date;
}

/** The id of a demo document. `key` is a template id for an exercise, and a `DemoTeamKey` for a team. */
export function getDemoId(
  clubId: string,
  type: DocumentType,
  key: string,
): string {
  return createNamedUuid(`${type}/${key}`, clubId);
}

function buildDocument<Type extends DocumentType>(
  { clubId, now }: DemoContext,
  documentType: Type,
  key: string,
  content: DocumentContent<Type>,
  ageHours = 0,
): DocumentOfType<Type> {
  return {
    ...content,
    id: getDemoId(clubId, documentType, key),
    documentType,
    clubId,
    version: 0,
    updatedAt: moment(now).subtract(ageHours, 'hours').toISOString(),
    deleted: false,
  } as DocumentOfType<Type>;
}

function selectInTurn<Item>(items: readonly Item[], weekOffset: number): Item {
  return items.at(weekOffset % items.length) as Item;
}

function buildTeam(context: DemoContext, key: DemoTeamKey): Team {
  const { roster, ...fields } = DEMO_TEAMS[key];
  const players = parseRoster(roster).lines.flatMap(({ player, lineNumber }) =>
    player ? [{ ...player, id: `${key}-${lineNumber}` }] : [],
  );
  return buildDocument(context, 'team', key, { ...fields, players });
}

function getEventTimes(day: Moment, startTime: string, minutes: number) {
  const start = moment(`${day.format(DATE_KEY_FORMAT)}T${startTime}`);
  return {
    start: start.toISOString(),
    end: start.clone().add(minutes, 'minutes').toISOString(),
  };
}

function getSlotFields(context: DemoContext, slot: WeeklySlot, day: Moment) {
  const team = buildTeam(context, slot.teamKey);
  const date = day.format(DATE_KEY_FORMAT);
  const key = `${slot.teamKey}/${slot.startTime}/${date}`;
  return { team, date, key, reference: { team: team.name, teamId: team.id } };
}

function buildTraining(
  context: DemoContext,
  slot: TrainingSlot,
  weekOffset: number,
): ClubDocument[] {
  const day = moment(context.now).add(weekOffset * 7 + slot.dayOffset, 'days');
  const { team, date, key, reference } = getSlotFields(context, slot, day);
  const { title, templateIds, notes } = selectInTurn(slot.plans, weekOffset);
  const drills = addExercises(
    createSession({ sport: team.sport, date, title, notes, ...reference }),
    templateIds.map(id => getDemoId(context.clubId, 'exercise', id)),
  );
  const content = insertEntries(drills, [
    { title: 'Free game', durationMin: 15 },
  ]);
  const session =
    weekOffset <= LAST_PLANNED_WEEK_OFFSET
      ? buildDocument(context, 'session', key, content)
      : undefined;
  const event = buildDocument(context, 'event', key, {
    type: 'training',
    title: session?.title ?? `${team.name} training`,
    location: slot.location,
    teamId: team.id,
    sessionId: session?.id,
    ...getEventTimes(day, slot.startTime, TRAINING_MINUTES),
  });
  return session ? [session, event] : [event];
}

function buildGame(
  context: DemoContext,
  slot: GameSlot,
  weekOffset: number,
): ClubDocument[] {
  const day = moment(context.now)
    .startOf('isoWeek')
    .add(weekOffset * 7 + slot.dayOffset, 'days');
  const { team, date, key, reference } = getSlotFields(context, slot, day);
  const opponent = selectInTurn(slot.opponents, weekOffset);
  const emptyMatchDay = {
    ...createMatchDay({
      sport: team.sport,
      teamSize: team.size,
      opponent,
      date,
      ...reference,
    }),
    notes: MATCH_NOTES,
    setPieceIds: slot.setPieceTemplateIds.map(id =>
      getDemoId(context.clubId, 'exercise', id),
    ),
  };
  const absentee = selectInTurn(team.players, -1);
  const squad = moveToGroup(
    readSquad(emptyMatchDay, team.players),
    absentee,
    'unavailable',
  );
  // Next week's line-up is still to be picked.
  const content = writeSquad(
    emptyMatchDay,
    weekOffset <= 0 ? fillFromTeam(squad) : squad,
  );
  const matchDay =
    weekOffset <= LAST_PLANNED_WEEK_OFFSET
      ? buildDocument(context, 'matchSetup', key, content)
      : undefined;
  const event = buildDocument(context, 'event', key, {
    type: 'game',
    title: `vs ${opponent}`,
    location: slot.location,
    teamId: team.id,
    matchSetupId: matchDay?.id,
    ...getEventTimes(day, slot.startTime, GAME_MINUTES),
  });
  return matchDay ? [matchDay, event] : [event];
}

function buildMeeting(context: DemoContext, weekOffset: number): ClubDocument {
  const day = moment(context.now).add(weekOffset, 'weeks');
  return buildDocument(
    context,
    'event',
    `meeting/${day.format(DATE_KEY_FORMAT)}`,
    {
      type: 'meeting',
      title: 'Staff review',
      location: 'Clubhouse',
      notes: 'Last games, playing time, and the themes for the next two weeks.',
      ...getEventTimes(day, '19:30', 30),
    },
  );
}

/** Five weeks of a club's life around `now`. Ids follow from `clubId`, so equal arguments give equal documents. */
export function buildDemoDocuments(
  clubId: string,
  now = new Date(),
): ClubDocument[] {
  const context = { clubId, now };
  const teamKeys = Object.keys(DEMO_TEAMS) as DemoTeamKey[];
  return [
    ...teamKeys.map(key => buildTeam(context, key)),
    ...[...TEMPLATES, ...CLUB_DRILLS].map((template, index) =>
      buildDocument(
        context,
        'exercise',
        template.id,
        buildTemplateExercise(template),
        index * 11,
      ),
    ),
    ...WEEK_OFFSETS.flatMap(weekOffset => [
      ...TRAINING_SLOTS.flatMap(slot =>
        buildTraining(context, slot, weekOffset),
      ),
      ...GAME_SLOTS.flatMap(slot => buildGame(context, slot, weekOffset)),
      ...(weekOffset % 2 === 0 ? [buildMeeting(context, weekOffset)] : []),
    ]),
    ...DEMO_NOTES.map((note, index) =>
      buildDocument(context, 'note', note.title, note, index * 30),
    ),
  ];
}
