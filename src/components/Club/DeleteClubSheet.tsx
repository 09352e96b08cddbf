import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  clubDeletionSchema,
  DELETION_KEYWORD,
} from '../../domain/club/schemas';
import type { Club } from '../../domain/documents/types';
import { useAuthActions } from '../../hooks/useAuthActions';
import { useRequest } from '../../hooks/useRequest';
import { showFlash } from '../../services/flashMessage';
import { RequestBanner } from '../Auth/RequestBanner';
import { Banner, Button, FormTextField, Sheet, Text } from '../ui';

interface DeleteClubSheetProps {
  club: Club;
  /** Runs when the sheet is dismissed or the club is deleted. Unmount the sheet in it. */
  onClose: (isDeleted: boolean) => void;
}

/** Opens when it is mounted. */
export function DeleteClubSheet({ club, onClose }: DeleteClubSheetProps) {
  const { deleteClub } = useAuthActions();
  const { run, isPending, error } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(clubDeletionSchema),
    defaultValues: { keyword: '' },
  });

  const submitDeletion = handleSubmit(() =>
    run(async () => {
      await deleteClub(club.id);
      showFlash({ message: `${club.name} was deleted` });
      onClose(true);
    }),
  );

  return (
    <Sheet
      isOpen
      onClose={() => onClose(false)}
      title={`Delete ${club.name}?`}
      footer={
        <Button
          label="Delete for everyone"
          variant="danger"
          isLoading={isPending}
          onPress={submitDeletion}
        />
      }
    >
      <Text color="textSecondary">
        Every exercise, plan, note, event and team is deleted for the whole
        staff. This can’t be undone.
      </Text>
      {club.subscriptionStatus === 'active' && (
        <Banner
          tone="yellow"
          message="This doesn’t cancel the subscription. Do that in the store where it was bought."
        />
      )}
      <FormTextField
        control={control}
        name="keyword"
        label={`Type ${DELETION_KEYWORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <RequestBanner error={error} />
    </Sheet>
  );
}
