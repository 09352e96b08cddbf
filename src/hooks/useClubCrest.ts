import { useEffect, useSyncExternalStore } from 'react';
import type { Club } from '../domain/documents/types';
import { useApi } from './useApi';
import { useClubs } from './useClubs';
import { useServices } from './useServices';
import { useSyncStatus } from './useSyncStatus';

const KEY_PREFIX = 'crest/';

const cacheListeners = new Set<() => void>();

function subscribeToCache(listener: () => void): () => void {
  cacheListeners.add(listener);
  return () => {
    cacheListeners.delete(listener);
  };
}

function getCrestKey({ id, crestVersion }: Club): string {
  return `${KEY_PREFIX}${id}/${crestVersion}`;
}

/** The crest as a data URI. Undefined when `club` has none, or until it is on the device. */
export function useClubCrest(club: Club | undefined): string | undefined {
  const { cacheStorage } = useServices();
  return useSyncExternalStore(
    subscribeToCache,
    () => club && cacheStorage.getString(getCrestKey(club)),
  );
}

/** Keeps the current crest of each club on the device, and no other. Each sync retries failures. */
export function useCrestDownloads(): void {
  const api = useApi();
  const { cacheStorage } = useServices();
  const clubs = useClubs();
  const { lastSuccessMs } = useSyncStatus();

  useEffect(() => {
    const currentKeys = clubs.map(getCrestKey);
    cacheStorage
      .getAllKeys()
      .filter(key => key.startsWith(KEY_PREFIX) && !currentKeys.includes(key))
      .forEach(key => cacheStorage.remove(key));
  }, [cacheStorage, clubs]);

  useEffect(() => {
    async function downloadCrest(club: Club) {
      const crest = await api.clubs.getCrest(club.id);
      cacheStorage.set(
        getCrestKey({ ...club, crestVersion: crest.crestVersion }),
        `data:${crest.contentType};base64,${crest.imageBase64}`,
      );
      cacheListeners.forEach(listener => listener());
    }

    const clubsToDownload = clubs.filter(
      club => club.crestVersion && !cacheStorage.getString(getCrestKey(club)),
    );
    void Promise.allSettled(clubsToDownload.map(downloadCrest));
  }, [api, cacheStorage, clubs, lastSuccessMs]);
}
