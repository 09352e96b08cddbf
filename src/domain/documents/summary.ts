import type {
  CalendarEvent,
  ClubDocument,
  DocumentType,
  Exercise,
  MatchSetup,
  Note,
  Team,
  TrainingSession,
} from './types';

export type ExerciseSummary = Omit<Exercise, 'frames'> & { frameCount: number };
export type MatchSetupSummary = Omit<MatchSetup, 'formationFrame'>;
export type NoteSummary = Omit<Note, 'sketchFrame'> & { hasSketch: boolean };

/** A document without its frames: all that lists, search and totals need. */
export type DocumentSummary =
  | ExerciseSummary
  | MatchSetupSummary
  | NoteSummary
  | TrainingSession
  | CalendarEvent
  | Team;

export type SummaryOf<Type extends DocumentType> = Extract<
  DocumentSummary,
  { documentType: Type }
>;

export function summarizeDocument(document: ClubDocument): DocumentSummary {
  switch (document.documentType) {
    case 'exercise': {
      const { frames, ...fields } = document;
      return { ...fields, frameCount: frames.length };
    }
    case 'matchSetup': {
      const { formationFrame: _formationFrame, ...fields } = document;
      return fields;
    }
    case 'note': {
      const { sketchFrame, ...fields } = document;
      return { ...fields, hasSketch: sketchFrame !== undefined };
    }
    default:
      return document;
  }
}
