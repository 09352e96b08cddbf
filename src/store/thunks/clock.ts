import type { AppThunk } from '../createStore';

/** The server's time, as far as the last pull tells it. */
function getServerTimeMs(): AppThunk<number> {
  return (_dispatch, getState, { getDeviceTimeMs }) =>
    getDeviceTimeMs() + getState().account.clockOffsetMs;
}

/** An `updatedAt` that a wrong device clock does not distort. */
export function getTimestamp(): AppThunk<string> {
  return dispatch => new Date(dispatch(getServerTimeMs())).toISOString();
}
