import { useEffect, useState, type ReactNode } from 'react';
import { Provider, useSelector } from 'react-redux';
import { DataLayerContext } from '../../hooks/useDataLayer';
import { useServices } from '../../hooks/useServices';
import type { RootState } from '../../store/rootReducer';
import { createDataLayer, type DataLayer } from '../../sync/createDataLayer';
import { startSync } from '../../sync/startSync';

function SyncRunner({ dataLayer }: { dataLayer: DataLayer }) {
  const userId = useSelector((state: RootState) => state.session.userId);
  useEffect(
    () => (userId === undefined ? undefined : startSync(dataLayer)),
    [dataLayer, userId],
  );
  return null;
}

/** Builds the store from storage, and syncs it while a user is signed in. */
export function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [dataLayer] = useState(() => createDataLayer(services));
  return (
    <DataLayerContext value={dataLayer}>
      <Provider store={dataLayer.store}>
        <SyncRunner dataLayer={dataLayer} />
        {children}
      </Provider>
    </DataLayerContext>
  );
}
