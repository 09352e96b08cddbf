import { BoardEditorScreen } from '../screens/BoardEditor/BoardEditorScreen';
import { EventDetailsScreen } from '../screens/Calendar/EventDetailsScreen';
import { EventEditorScreen } from '../screens/Calendar/EventEditorScreen';
import { ClubSettingsScreen } from '../screens/Club/ClubSettingsScreen';
import { InviteStaffScreen } from '../screens/Club/InviteStaffScreen';
import { StaffScreen } from '../screens/Club/StaffScreen';
import { ExerciseDetailsScreen } from '../screens/Exercise/ExerciseDetailsScreen';
import { ExerciseFormScreen } from '../screens/Exercise/ExerciseFormScreen';
import { FormationEditorScreen } from '../screens/MatchDay/FormationEditorScreen';
import { MatchDayScreen } from '../screens/MatchDay/MatchDayScreen';
import { MatchDetailsScreen } from '../screens/MatchDay/MatchDetailsScreen';
import { NoteEditorScreen } from '../screens/Notes/NoteEditorScreen';
import { NoteSketchScreen } from '../screens/Notes/NoteSketchScreen';
import { PdfPreviewScreen } from '../screens/PdfPreview/PdfPreviewScreen';
import { PresentationScreen } from '../screens/Presentation/PresentationScreen';
import { RunSessionScreen } from '../screens/Session/RunSessionScreen';
import { SessionBuilderScreen } from '../screens/Session/SessionBuilderScreen';
import { SubscriptionScreen } from '../screens/Subscription/SubscriptionScreen';
import { ConflictReviewScreen } from '../screens/Sync/ConflictReviewScreen';
import { RecentlyDeletedScreen } from '../screens/Sync/RecentlyDeletedScreen';
import { SyncStatusScreen } from '../screens/Sync/SyncStatusScreen';
import { TeamEditorScreen } from '../screens/Teams/TeamEditorScreen';
import { TeamsScreen } from '../screens/Teams/TeamsScreen';
import { Stack } from './Stack';

/** A drag on a board must not be taken for the swipe that goes back. */
const boardOptions = { gestureEnabled: false, animation: 'fade' } as const;

/** The screens of a signed-in member of a club. */
export const clubScreens = (
  <Stack.Group>
    <Stack.Screen name="ExerciseDetails" component={ExerciseDetailsScreen} />
    <Stack.Screen name="ExerciseForm" component={ExerciseFormScreen} />
    <Stack.Screen
      name="BoardEditor"
      component={BoardEditorScreen}
      options={boardOptions}
    />
    <Stack.Screen
      name="Presentation"
      component={PresentationScreen}
      options={boardOptions}
    />
    <Stack.Screen name="SessionBuilder" component={SessionBuilderScreen} />
    <Stack.Screen
      name="RunSession"
      component={RunSessionScreen}
      options={boardOptions}
    />
    <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
    <Stack.Screen name="MatchDay" component={MatchDayScreen} />
    <Stack.Screen name="MatchDetails" component={MatchDetailsScreen} />
    <Stack.Screen
      name="FormationEditor"
      component={FormationEditorScreen}
      options={boardOptions}
    />
    <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    <Stack.Screen
      name="NoteSketch"
      component={NoteSketchScreen}
      options={boardOptions}
    />
    <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} />
    <Stack.Screen name="Teams" component={TeamsScreen} />
    <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
    <Stack.Screen name="ClubSettings" component={ClubSettingsScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="ConflictReview" component={ConflictReviewScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
  </Stack.Group>
);
