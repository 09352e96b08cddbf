import { summarizeDocument } from '../../src/domain/documents/summary';
import type { Note } from '../../src/domain/documents/types';
import { createGoDriver } from '../contract/ServerDriver';
import { listEditIds } from './CoachActions';
import { runSimulation, type Simulation } from './runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 50);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, i) => FIRST_SEED + i);

const totals = {
  savedEdits: 0,
  crashes: 0,
  networkFaults: 0,
  conflictCopies: 0,
  refusals: 0,
};

function listQueuedMutations({ devices }: Simulation) {
  return devices.flatMap(device => device.getState().mutationQueue);
}

function expectDevicesToAgree(simulation: Simulation) {
  const { clubId, devices, serverNotes } = simulation;
  const summaries = new Map(
    serverNotes.map(note => [note.id, summarizeDocument(note)]),
  );
  for (const device of devices) {
    const { cache } = device.dataLayer.persistence.requireUser();
    expect(serverNotes.map(({ id }) => cache.getDocument(clubId, id))).toEqual(
      serverNotes,
    );
    expect(cache.getIndex(clubId, 'note').loadAll()).toEqual(summaries);
  }
  expect(
    listQueuedMutations(simulation).filter(({ state }) => state !== 'rejected'),
  ).toEqual([]);
}

function expectNoLostEdit(simulation: Simulation) {
  const { coaches, serverNotes } = simulation;
  const refusedNotes = listQueuedMutations(simulation).map(
    mutation => mutation.document as Note,
  );
  const keptEditIds = new Set(
    [...serverNotes, ...refusedNotes].flatMap(listEditIds),
  );
  const lostEditIds = [...coaches.savedEditIds].filter(
    id => !keptEditIds.has(id) && !coaches.discardedEditIds.has(id),
  );
  expect(lostEditIds).toEqual([]);
}

function expectNoSoloConflict({ coaches, serverNotes }: Simulation) {
  const soloIds = [...coaches.soloIds.values()].flat();
  expect(
    serverNotes.filter(note => soloIds.includes(note.conflictSourceId ?? '')),
  ).toEqual([]);
}

function addToTotals(simulation: Simulation) {
  const { coaches, devices, network, serverNotes } = simulation;
  totals.savedEdits += coaches.savedEditIds.size;
  totals.networkFaults += network.faultCount;
  totals.conflictCopies += serverNotes.filter(
    note => note.conflictSourceId,
  ).length;
  totals.refusals += listQueuedMutations(simulation).length;
  devices.forEach(device => (totals.crashes += device.crashCount));
}

afterAll(() => {
  process.stdout.write(`${SEED_COUNT} seeds: ${JSON.stringify(totals)}\n`);
});

test.concurrent.each(SEEDS)(
  'three devices agree, lose no edit and never conflict alone (seed %d)',
  async seed => {
    const simulation = await runSimulation(createGoDriver(), seed);
    addToTotals(simulation);
    expectDevicesToAgree(simulation);
    expectNoLostEdit(simulation);
    expectNoSoloConflict(simulation);
  },
);
