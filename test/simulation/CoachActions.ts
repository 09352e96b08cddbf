import type { Random } from '../../dev/createRandom';
import type { Note } from '../../src/domain/documents/types';
import { selectDocument } from '../../src/store/selectors/documents';
import {
  createDocuments,
  deleteDocuments,
  restoreDocuments,
  toDocumentEdit,
  updateDocuments,
} from '../../src/store/thunks/documents';
import {
  closeDraft,
  discardDraft,
  editDraft,
  openDraft,
  saveDraft,
} from '../../src/store/thunks/drafts';
import {
  discardRejectedMutation,
  retryRejectedMutation,
} from '../../src/store/thunks/mutations';
import type { SimulatedDevice } from './SimulatedDevice';

export function listEditIds(note: Note): string[] {
  return note.body.split(' ').filter(Boolean);
}

/**
 * What coaches do on their devices. Each edit appends a unique id to a note's
 * body, so a note shows every edit that it was built on.
 */
export class CoachActions {
  /** The edits that a device reported as saved. */
  readonly savedEditIds = new Set<string>();
  /** The edits in refused changes that a coach chose to discard. */
  readonly discardedEditIds = new Set<string>();
  /** Notes that only one device ever touches. */
  readonly soloIds = new Map<SimulatedDevice, string[]>();
  readonly sharedIds: string[] = [];
  private editCount = 0;

  constructor(private readonly random: Random) {}

  create(device: SimulatedDevice, isShared: boolean): void {
    const content = { title: 'Plan', body: this.createEditId() };
    const note = device.run(createDocuments('note', [content]))?.result[0];
    if (note) {
      this.recordSave(note);
      const soloIds = this.soloIds.get(device) ?? [];
      (isShared ? this.sharedIds : soloIds).push(note.id);
      this.soloIds.set(device, soloIds);
    }
  }

  edit(device: SimulatedDevice): void {
    const note = this.pickNote(device);
    if (note && device.run(updateDocuments([note.id], this.createEdit()))) {
      this.recordSave(this.readNote(device, note.id)!);
    }
  }

  toggleDeleted(device: SimulatedDevice): void {
    const note = this.pickNote(device);
    if (note) {
      const write = note.deleted ? restoreDocuments : deleteDocuments;
      device.run(write([note.id]));
    }
  }

  /** Opens a draft if need be, and edits it unless the coach only looks. */
  editDraft(device: SimulatedDevice): void {
    const note = this.pickNote(device);
    if (!note) {
      return;
    }
    if (!device.openIds.has(note.id)) {
      device.run(openDraft(note));
      device.openIds.add(note.id);
    }
    if (this.random.getBoolean(0.8)) {
      device.run(editDraft(note.id, this.createEdit()));
    }
  }

  saveDraft(device: SimulatedDevice): void {
    const id = this.pickDraftId(device);
    const note = id && device.run(saveDraft(id))?.result;
    if (note) {
      this.recordSave(note as Note);
    }
  }

  leaveDraft(device: SimulatedDevice): void {
    const id = this.pickDraftId(device);
    if (id && this.random.getBoolean(0.3)) {
      device.run(discardDraft(id));
    }
    if (id && device.openIds.delete(id)) {
      device.run(closeDraft(id));
    }
  }

  resolveRejection(device: SimulatedDevice): void {
    const mutation = device
      .getState()
      .mutationQueue.find(({ state }) => state === 'rejected');
    if (mutation && this.random.getBoolean(0.7)) {
      device.run(retryRejectedMutation(mutation.sequence));
    } else if (mutation) {
      listEditIds(mutation.document as Note).forEach(id =>
        this.discardedEditIds.add(id),
      );
      device.run(discardRejectedMutation(mutation.sequence));
    }
  }

  private createEditId(): string {
    this.editCount += 1;
    return `edit${this.editCount}`;
  }

  private createEdit() {
    const editId = this.createEditId();
    return toDocumentEdit<'note'>(({ body }) => ({
      body: `${body} ${editId}`,
    }));
  }

  private recordSave(note: Note): void {
    listEditIds(note).forEach(id => this.savedEditIds.add(id));
  }

  private readNote(device: SimulatedDevice, id: string): Note | undefined {
    const { persistence } = device.dataLayer;
    return selectDocument(device.getState(), persistence, id) as
      Note | undefined;
  }

  private pickNote(device: SimulatedDevice): Note | undefined {
    const ids = [...this.sharedIds, ...(this.soloIds.get(device) ?? [])];
    return this.readNote(device, this.random.pickItem(ids));
  }

  private pickDraftId(device: SimulatedDevice): string | undefined {
    return this.random.pickItem(Object.keys(device.getState().drafts));
  }
}
