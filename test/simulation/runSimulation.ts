import axios from 'axios';
import { createRandom } from '../../dev/createRandom';
import type { Note } from '../../src/domain/documents/types';
import { createAdmin, createMember } from '../contract/accounts';
import type { ServerDriver } from '../contract/ServerDriver';
import { CoachActions } from './CoachActions';
import { SimulatedDevice } from './SimulatedDevice';
import { UnreliableNetwork } from './UnreliableNetwork';

const STEP_COUNT = 100;
const DAY_MS = 24 * 60 * 60 * 1000;

type Action = (device: SimulatedDevice) => unknown;

/**
 * Drives an admin's device and an editor's two devices through random actions
 * and faults, then lets them sync in peace.
 */
export async function runSimulation(driver: ServerDriver, seed: number) {
  const random = createRandom(seed);
  const admin = await createAdmin(driver);
  const editor = await createMember(driver, admin, 'editor');
  const secondSignIn = await editor.api.auth.logIn(editor.credentials);
  // The admin's device rotates its tokens, so role changes use other ones.
  const adminSignIn = await admin.api.auth.logIn(admin.credentials);

  const network = new UnreliableNetwork(driver.adapter, random, runStep);
  const devices = [adminSignIn, editor.auth, secondSignIn].map(
    auth => new SimulatedDevice(driver.serverUrl, network.adapter, auth),
  );
  const coaches = new CoachActions(random);

  function setRole(role: 'editor' | 'viewer') {
    return admin.api.memberships.changeRole(editor.membership.id, role);
  }

  function setTrialExpired(isExpired: boolean) {
    const trialEndsAt = new Date(Date.now() + (isExpired ? -DAY_MS : DAY_MS));
    const path = `/dev/clubs/${admin.club.id}/subscription`;
    return axios.put(driver.serverUrl + path, { trialEndsAt });
  }

  const weightedActions: [number, Action][] = [
    [22, device => device.sync()],
    [18, device => coaches.edit(device)],
    [16, device => coaches.editDraft(device)],
    [12, device => coaches.saveDraft(device)],
    [3, device => coaches.leaveDraft(device)],
    [4, device => coaches.toggleDeleted(device)],
    [1, device => coaches.create(device, random.getBoolean(0.5))],
    [4, device => coaches.resolveRejection(device)],
    [8, device => device.scheduleCrash(random.getInteger(0, 12))],
    [2, device => device.restart()],
    [3, device => (device.clockErrorMs = random.getInteger(-3, 3) * DAY_MS)],
    [4, () => setRole(random.getBoolean(0.4) ? 'viewer' : 'editor')],
    [2, () => setTrialExpired(random.getBoolean(0.3))],
    [2, () => network.deliverDelayedWrites()],
  ];
  const actions = weightedActions.flatMap(([weight, action]) =>
    Array<Action>(weight).fill(action),
  );

  async function runStep(): Promise<void> {
    await random.pickItem(actions)(random.pickItem(devices));
  }

  async function syncAll() {
    for (const device of [...devices, ...devices]) {
      await device.sync();
    }
  }

  for (const device of devices) {
    await device.sync();
    coaches.create(device, false);
  }
  coaches.create(random.pickItem(devices), true);
  coaches.create(random.pickItem(devices), true);
  await syncAll();

  network.isReliable = false;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await runStep();
  }
  network.isReliable = true;

  await network.deliverDelayedWrites();
  await setTrialExpired(false);
  devices.forEach(device => device.restart());
  await syncAll();
  // What the devices show must come from their storage, not from memory.
  devices.forEach(device => device.restart());

  const serverNotes = (await admin.api.documents.pull()).documents as Note[];
  return { clubId: admin.club.id, coaches, devices, network, serverNotes };
}

export type Simulation = Awaited<ReturnType<typeof runSimulation>>;
