import moment from 'moment';
import type {
  DocumentContent,
  DocumentType,
} from '../../src/domain/documents/types';

/** Returns the smallest valid content of each document type, dated today. */
export function getDefaultContent(): {
  [Type in DocumentType]: DocumentContent<Type>;
} {
  const sport = 'football';
  const date = moment().format('YYYY-MM-DD');
  const emptyFrame = { index: 0, durationMs: 1500, items: [] };
  return {
    exercise: {
      sport,
      kind: 'exercise',
      title: 'Rondo 4 v 2',
      description: '',
      objectives: [],
      durationMin: 10,
      playerCount: 6,
      tags: [],
      series: 1,
      reps: 1,
      workSec: 600,
      restSec: 0,
      frames: [emptyFrame],
    },
    session: {
      sport,
      title: 'Wide overloads',
      date,
      team: '',
      exerciseIds: [],
      notes: '',
    },
    matchSetup: {
      sport,
      opponent: 'Harbour Town',
      date,
      formationFrame: emptyFrame,
      starters: [],
      subs: [],
      notes: '',
    },
    event: {
      type: 'training',
      title: 'Evening training',
      location: '',
      start: moment(`${date}T18:00`).toISOString(),
      end: moment(`${date}T19:15`).toISOString(),
    },
    note: { title: 'Kit list', body: '' },
    team: { name: 'U15', sport, size: 11, players: [] },
  };
}
