import type { SyncPage } from '../api/types';
import { isClubDocument } from '../domain/documents/guards';
import type { RootState } from '../store/rootReducer';
import { storageChanged } from '../store/slices/session';
import { pageDownloaded } from '../store/slices/sync';
import { dropRevokedClub, updateAccount } from '../store/thunks/account';
import type { SyncRun } from './SyncRun';

/** A smaller change in the clock offset is network latency. */
const CLOCK_TOLERANCE_MS = 5000;

function selectLocalClubIds(state: RootState): Set<string> {
  const edits = [...state.mutationQueue, ...Object.values(state.drafts)];
  return new Set([
    ...state.account.clubs.map(club => club.id),
    ...edits.map(edit => edit.document.clubId),
  ]);
}

function calculateClockOffsetMs(run: SyncRun, page: SyncPage): number {
  const storedOffsetMs = run.store.getState().account.clockOffsetMs;
  const offsetMs = Date.parse(page.serverTime) - run.getDeviceTimeMs();
  return Math.abs(offsetMs - storedOffsetMs) > CLOCK_TOLERANCE_MS
    ? offsetMs
    : storedOffsetMs;
}

/** The cursor is stored last, so an interrupted page is pulled again. */
function storePage(run: SyncRun, page: SyncPage): void {
  const { dispatch, getState } = run.store;
  const { cache } = run.storage;
  const { user, clubs, memberships } = page;

  selectLocalClubIds(getState()).forEach(clubId => {
    if (!clubs.some(club => club.id === clubId)) {
      dispatch(dropRevokedClub(clubId));
    }
  });
  const clockOffsetMs = calculateClockOffsetMs(run, page);
  dispatch(updateAccount({ user, clubs, memberships, clockOffsetMs }));

  // A newer server may send a document type that this version cannot show.
  if (cache.storeDocuments(page.documents.filter(isClubDocument)) > 0) {
    dispatch(storageChanged());
  }
  if (page.cursor !== cache.getCursor()) {
    cache.setCursor(page.cursor);
  }
}

export async function pullChanges(run: SyncRun): Promise<void> {
  const { dispatch } = run.store;
  const { cache } = run.storage;

  for (;;) {
    const since = cache.getCursor();
    const page = await run.awaitResponse(run.api.documents.pull(since));
    // A dropped club or a corrupt record reset the cursor during the request.
    if (cache.getCursor() !== since) {
      continue;
    }
    storePage(run, page);
    if (!page.hasMore) {
      dispatch(updateAccount({ hasDownloaded: true }));
      return;
    }
    dispatch(
      pageDownloaded({
        downloadedCount: page.documents.length,
        remainingCount: page.remainingCount,
      }),
    );
  }
}
