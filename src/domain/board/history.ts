const MAX_UNDO_COUNT = 200;

/** The values before and after the current one, nearest last. The owner holds the current value. */
export interface History<Value> {
  past: readonly Value[];
  future: readonly Value[];
}

export interface HistoryStep<Value> {
  history: History<Value>;
  value: Value;
}

export function createHistory<Value>(): History<Value> {
  return { past: [], future: [] };
}

/** Records that `replacedValue` was edited, which discards what could be redone. */
export function recordEdit<Value>(
  history: History<Value>,
  replacedValue: Value,
): History<Value> {
  return {
    past: [...history.past, replacedValue].slice(-MAX_UNDO_COUNT),
    future: [],
  };
}

export function undoEdit<Value>(
  { past, future }: History<Value>,
  currentValue: Value,
): HistoryStep<Value> | undefined {
  const value = past.at(-1);
  return value === undefined
    ? undefined
    : {
        history: { past: past.slice(0, -1), future: [...future, currentValue] },
        value,
      };
}

export function redoEdit<Value>(
  { past, future }: History<Value>,
  currentValue: Value,
): HistoryStep<Value> | undefined {
  const value = future.at(-1);
  return value === undefined
    ? undefined
    : {
        history: { past: [...past, currentValue], future: future.slice(0, -1) },
        value,
      };
}
