import { selectAuthStatus, type AuthStatus } from '../store/selectors/account';
import { useAppSelector } from './useDataLayer';

/** `downloading` lasts until this device has pulled everything once. */
export function useAuthStatus(): AuthStatus {
  return useAppSelector(selectAuthStatus);
}
