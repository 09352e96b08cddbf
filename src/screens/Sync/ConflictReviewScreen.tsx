import { Screen, ScreenHeader } from '../../components/ui';

export function ConflictReviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="ConflictReview" />
    </Screen>
  );
}
