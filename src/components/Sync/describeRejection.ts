import { getErrorMessage } from '../../api/describeError';
import type { Rejection } from '../../store/slices/mutationQueue';

const FIELD_LABELS: Record<string, string> = {
  body: 'text',
  durationMin: 'duration',
  entries: 'exercises',
  exerciseIds: 'exercises',
  formationFrame: 'formation',
  frames: 'drawing',
  manualDurationMin: 'duration',
  playerCount: 'number of players',
  reps: 'repetitions',
  restSec: 'rest time',
  sketchFrame: 'sketch',
  subs: 'substitutes',
  workSec: 'work time',
};

/** Turns a path such as `frames.0.durationMs` into "drawing". */
function getFieldLabel(path: string): string {
  const [name = path] = path.split('.');
  return FIELD_LABELS[name] ?? name.replace(/[A-Z].*/, '');
}

/** Why the server refused a change, and what the coach can do about it. */
export function describeRejection({ code, fieldNames }: Rejection): string {
  if (code === 'role_forbidden') {
    return 'You were a viewer when this was sent. Ask an admin to make you an editor, then try again.';
  }
  if (code === 'validation_failed' && fieldNames.length > 0) {
    const labels = [...new Set(fieldNames.map(getFieldLabel))].join(', ');
    return `This wasn’t accepted: ${labels}. Open it, correct that and save again.`;
  }
  return getErrorMessage(code);
}
