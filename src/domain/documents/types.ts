import type { components } from '../../generated/api';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Club = Schemas['Club'];
export type Membership = Schemas['Membership'];
export type Role = Schemas['Role'];
export type Sport = Schemas['Sport'];

export type Surface = Schemas['Surface'];
export type Frame = Schemas['Frame'];
export type BoardItem = Schemas['BoardItem'];
export type BoardItemType = Schemas['BoardItemType'];
export type LineStyle = Schemas['LineStyle'];
export type ItemColor = Schemas['ItemColor'];

export type Exercise = Schemas['Exercise'];
export type TrainingSession = Schemas['TrainingSession'];
export type SessionEntry = Schemas['SessionEntry'];
export type MatchSetup = Schemas['MatchSetup'];
export type CalendarEvent = Schemas['CalendarEvent'];
export type Note = Schemas['Note'];
export type ChecklistItem = Schemas['ChecklistItem'];
export type Team = Schemas['Team'];
export type Player = Schemas['Player'];

export type ClubDocument = Schemas['ClubDocument'];
export type DocumentType = Schemas['DocumentType'];
export type DocumentOfType<Type extends DocumentType> = Extract<
  ClubDocument,
  { documentType: Type }
>;

/** The fields that every document has, and that the sync protocol manages. */
export type MetadataKey =
  | 'id'
  | 'documentType'
  | 'clubId'
  | 'version'
  | 'updatedAt'
  | 'deleted'
  | 'authorId'
  | 'conflictSourceId';

/** The fields of a document that a coach edits. */
export type DocumentContent<Type extends DocumentType> = Omit<
  DocumentOfType<Type>,
  MetadataKey
>;

/** What it takes to draw and animate a board. */
export type Board = Pick<Exercise, 'sport' | 'surface' | 'frames'>;
