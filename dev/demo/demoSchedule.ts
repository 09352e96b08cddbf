import type { DocumentContent } from '../../src/domain/documents/types';
import type { DemoTeamKey } from './demoRosters';

export interface SessionPlan {
  title: string;
  templateIds: string[];
  notes: string;
}

export interface WeeklySlot {
  teamKey: DemoTeamKey;
  /** Days after the weekday on which the club is built, so that today always has a training. */
  dayOffset: number;
  startTime: string;
  location: string;
}

export interface TrainingSlot extends WeeklySlot {
  /** Used in turn, one a week. */
  plans: SessionPlan[];
}

export interface GameSlot extends WeeklySlot {
  /** Used in turn, one a week. */
  opponents: string[];
  setPieceTemplateIds: string[];
}

const WIDE_OVERLOADS = {
  title: 'Wide overloads',
  templateIds: [
    'football-rondo',
    'club-slalom',
    'football-overlap',
    'football-corner',
  ],
  notes: 'Bibs in two colours. Keep the overlap drill at match speed.',
};
const PLAYING_OUT = {
  title: 'Playing out from the back',
  templateIds: [
    'club-passing-y',
    'football-rondo',
    'club-build-up',
    'club-pressing',
  ],
  notes: 'The goalkeepers join from the start.',
};
const PRESSING = {
  title: 'Pressing as a unit',
  templateIds: [
    'club-activation',
    'club-pressing',
    'club-build-up',
    'football-corner',
  ],
  notes: 'The hardest day of the week. Water after every series.',
};
const FIRST_TOUCH = {
  title: 'First touch and finishing',
  templateIds: [
    'club-activation',
    'club-passing-y',
    'club-slalom',
    'football-rondo',
  ],
  notes: '',
};
const PIVOT_PLAY = {
  title: 'Playing through the pivot',
  templateIds: ['futsal-parallel', 'futsal-pivot', 'futsal-kick-in'],
  notes: 'The hall is booked until 21:30.',
};

export const TRAINING_SLOTS: TrainingSlot[] = [
  {
    teamKey: 'u15',
    dayOffset: 0,
    startTime: '18:00',
    location: 'Pitch 2',
    plans: [WIDE_OVERLOADS, PLAYING_OUT],
  },
  {
    teamKey: 'u15',
    dayOffset: 2,
    startTime: '18:00',
    location: 'Pitch 2',
    plans: [PRESSING, FIRST_TOUCH],
  },
  {
    teamKey: 'u12',
    dayOffset: 1,
    startTime: '17:00',
    location: 'Pitch 3',
    plans: [FIRST_TOUCH, PLAYING_OUT],
  },
  {
    teamKey: 'futsal',
    dayOffset: 3,
    startTime: '20:00',
    location: 'Sports hall',
    plans: [PIVOT_PLAY],
  },
];

/** Games are on Saturdays and Sundays, so their `dayOffset` counts from Monday. */
export const GAME_SLOTS: GameSlot[] = [
  {
    teamKey: 'u15',
    dayOffset: 5,
    startTime: '11:00',
    location: 'Riverside Park',
    opponents: [
      'Harbour Town',
      'Northgate Athletic',
      'Millbrook United',
      'Eastfield Rovers',
      'Castle Hill',
    ],
    setPieceTemplateIds: ['football-corner'],
  },
  {
    teamKey: 'u12',
    dayOffset: 6,
    startTime: '10:00',
    location: 'Pitch 3',
    opponents: [
      'Lakeside Girls',
      'St Anne’s',
      'Westbury Park',
      'Oakwood',
      'Bridge End',
    ],
    setPieceTemplateIds: [],
  },
];

export const MATCH_NOTES =
  'Meet one hour before kick-off, in the blue kit.\nThey press high with two forwards, so look for the holding midfielder early.\nEveryone plays at least one half.';

export const DEMO_NOTES: DocumentContent<'note'>[] = [
  {
    title: 'Match-day bag',
    body: '',
    color: 'yellow',
    isPinned: true,
    checklist: [
      { id: '1', text: 'Match balls, pumped', isChecked: true },
      { id: '2', text: 'First-aid kit and ice packs', isChecked: true },
      { id: '3', text: 'Captain’s armband', isChecked: false },
      { id: '4', text: 'Player cards', isChecked: false },
    ],
  },
  {
    title: 'Themes for the spring',
    body: 'Weeks 1 to 3: playing out under pressure.\nWeeks 4 to 6: creating overloads out wide.\nWeeks 7 and 8: reacting in the five seconds after we lose the ball.',
    color: 'green',
  },
  {
    title: 'Scouting Harbour Town',
    body: 'They play 4-4-2 with a high line. Their left back follows the winger inside, which leaves the channel open for our overlap. Zonal at corners, and weak at the near post.',
    color: 'blue',
  },
  {
    title: 'Parents’ evening',
    body: 'Explain the rotation policy, agree lifts for away games, and ask for two volunteers for the tournament.',
  },
];
