import { useNavigation } from '@react-navigation/native';
import type { MatchDetails } from '../../domain/matchDay/matchDayEdits';
import { useEditGuard } from '../../hooks/useEditGuard';
import {
  BottomBar,
  Button,
  Card,
  Screen,
  ScreenHeader,
  ScrollContent,
  useDiscardGuard,
} from '../ui';
import { MatchDetailsFields } from './MatchDetailsFields';
import { useMatchDetailsForm } from './useMatchDetailsForm';

interface MatchDetailsFormProps {
  details: MatchDetails;
  isNew: boolean;
  /** Returns whether the details were saved. */
  onSubmit: (details: MatchDetails) => boolean;
}

/** The whole screen for a match's opponent, date, team and format. */
export function MatchDetailsForm({
  details,
  isNew,
  onSubmit,
}: MatchDetailsFormProps) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const form = useMatchDetailsForm(details);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const submit = form.handleSubmit(values => {
    if (onSubmit(values) && !isNew) {
      allowLeaving();
      navigation.goBack();
    }
  });
  return (
    <Screen>
      <ScreenHeader isModal title={isNew ? 'New match day' : 'Match details'} />
      <ScrollContent>
        <Card>
          <MatchDetailsFields form={form} isSportLocked={!isNew} />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          label={isNew ? 'Pick the line-up' : 'Save'}
          onPress={() => guardEdit(submit)}
        />
      </BottomBar>
    </Screen>
  );
}
