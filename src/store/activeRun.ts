import { array, boolean, number, object, string } from 'yup';
import type { RunState } from '../domain/run/runState';
import type { PersistedValue } from './persistence/ValueStore';

const count = number().integer().min(0).required();

const blockSchema = object({
  entryId: string().required(),
  exerciseId: string(),
  title: string().defined(),
  isCountdown: boolean().required(),
  series: count.min(1),
  reps: count.min(1),
  workSec: count.min(1),
  restSec: count,
});

const runSchema = object({
  sessionId: string().required(),
  blocks: array(blockSchema).min(1).required(),
  waitsBetweenBlocks: boolean().required(),
  startedAt: number().required(),
  interval: object({
    blockIndex: count,
    repIndex: count,
    isRest: boolean().required(),
  }).required(),
  intervalMs: number().positive().required(),
  intervalEndsAt: number().required(),
  pausedAt: number(),
  finishedAt: number(),
}).test(run => !run || run.interval?.blockIndex < run.blocks?.length);

/** The session that is being run on this device, kept so that it outlives the app. */
export const ACTIVE_RUN: PersistedValue<RunState | undefined> = {
  key: 'activeRun',
  scope: 'user',
  schema: runSchema,
  defaultValue: undefined,
};

export const WAITS_BETWEEN_BLOCKS: PersistedValue<boolean> = {
  key: 'waitsBetweenBlocks',
  scope: 'user',
  schema: boolean(),
  defaultValue: false,
};
