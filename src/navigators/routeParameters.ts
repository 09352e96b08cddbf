import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { components } from '../generated/api';

type Schemas = components['schemas'];

export type TabParameters = {
  Home: undefined;
  Library: undefined;
  Plans: { section?: 'sessions' | 'matchDays' | 'notes' } | undefined;
  Calendar: { date?: string } | undefined;
  Club: undefined;
};

type PlanParameters = {
  /** The calendar event that the plan was opened from. */
  eventId?: string;
  date?: string;
  teamId?: string;
  /** The result of a `BoardEditor` that was opened with `returnTo`. */
  createdExerciseId?: string;
};

export type PlanRouteName = 'SessionBuilder' | 'MatchDay';

export type RootParameters = {
  Welcome: undefined;
  EnterCode: {
    email: string;
    purpose: 'signIn' | 'resetPassword' | 'confirmEmail';
  };
  SignInLink: { token: string };
  NewPassword: { reason: 'forgotten' | 'cleared' };
  Invite: { token: string };
  Tabs: NavigatorScreenParams<TabParameters> | undefined;

  ExerciseDetails: { exerciseId: string };
  ExerciseForm: { exerciseId: string };
  BoardEditor:
    | {
        exerciseId?: string;
        sport?: Schemas['Sport'];
        templateId?: string;
        kind?: Schemas['Exercise']['kind'];
        /** The plan's screen that receives the new exercise as `createdExerciseId`. */
        returnTo?: PlanRouteName;
      }
    | undefined;
  Presentation: { exerciseId: string };

  SessionBuilder:
    | (PlanParameters & { sessionId?: string; exerciseIds?: string[] })
    | undefined;
  RunSession: { sessionId: string };
  PdfPreview: {
    documentType: 'exercise' | 'session' | 'matchSetup';
    documentId: string;
  };
  MatchDay: (PlanParameters & { matchSetupId?: string }) | undefined;
  MatchDetails: { matchSetupId: string };
  FormationEditor: { matchSetupId: string };
  NoteEditor: { noteId?: string } | undefined;
  NoteSketch: { noteId: string };

  EventDetails: { eventId: string };
  /** A new event starts on `date`, or takes the date and the link of a plan. */
  EventEditor:
    | {
        eventId?: string;
        date?: string;
        sessionId?: string;
        matchSetupId?: string;
      }
    | undefined;

  Teams: undefined;
  TeamEditor: { teamId?: string } | undefined;
  Staff: undefined;
  InviteStaff: undefined;
  Subscription: undefined;
  ClubSettings: undefined;

  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Support: { draft?: string } | undefined;
  DeleteAccount: undefined;

  SyncStatus: undefined;
  ConflictReview: {
    documentType: Schemas['DocumentType'];
    conflictCopyId: string;
  };
  RecentlyDeleted: undefined;
};

export type ScreenProps<Name extends keyof RootParameters> =
  NativeStackScreenProps<RootParameters, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParameters {}
  }
}
