import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from '../store/createStore';
import type { Persistence } from '../store/persistence/Persistence';
import type { RootState } from '../store/rootReducer';
import type { DataLayer } from '../sync/createDataLayer';

export const DataLayerContext = createContext<DataLayer | undefined>(undefined);

/** For the data hooks. Screens use those. */
export function useDataLayer(): DataLayer {
  const dataLayer = useContext(DataLayerContext);
  if (!dataLayer) {
    throw new Error('useDataLayer requires a DataProvider ancestor');
  }
  return dataLayer;
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export function useAppSelector<Selected>(
  select: (state: RootState, persistence: Persistence) => Selected,
  isEqual?: (first: Selected, second: Selected) => boolean,
): Selected {
  const { persistence } = useDataLayer();
  return useSelector((state: RootState) => select(state, persistence), isEqual);
}
