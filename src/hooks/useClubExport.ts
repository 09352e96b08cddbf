import { useEffect, useState } from 'react';
import { describeError } from '../api/describeError';
import type { Schemas } from '../api/types';
import { showFlash } from '../services/flashMessage';
import { useApi, useSyncNow } from './useApi';
import { useRequest } from './useRequest';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 1000;

/** Has the server export a club, and follows the export until it is ready or has failed. */
export function useClubExport(clubId: string) {
  const api = useApi();
  const syncNow = useSyncNow();
  const { links } = useServices();
  const { run, isPending } = useRequest({ isErrorFlashed: true });
  const [clubExport, setClubExport] = useState<Schemas['ClubExport']>();

  useEffect(() => {
    if (clubExport?.status !== 'pending') {
      return undefined;
    }
    const timer = setTimeout(() => {
      api.clubs.getExport(clubId, clubExport.id).then(setClubExport, error => {
        showFlash({ type: 'danger', message: describeError(error).message });
        setClubExport({ ...clubExport, status: 'failed' });
      });
    }, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [api, clubId, clubExport]);

  function startExport() {
    return run(async () => {
      // The file should hold this device's waiting changes too.
      await syncNow();
      setClubExport(await api.clubs.requestExport(clubId));
    });
  }

  /** A link lasts 15 minutes, so each download asks for a new one. */
  function downloadExport() {
    return run(async () => {
      const current =
        clubExport && (await api.clubs.getExport(clubId, clubExport.id));
      if (current?.downloadUrl) {
        await links.openUrl(current.downloadUrl);
      }
    });
  }

  return {
    status: isPending ? 'pending' : clubExport?.status,
    startExport,
    downloadExport,
  };
}
