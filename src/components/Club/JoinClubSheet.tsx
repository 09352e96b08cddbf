import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { parseAppLink } from '../../domain/appLinks';
import { inviteLinkSchema } from '../../domain/club/schemas';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSetPersistedValue } from '../../hooks/usePersistedValue';
import { PENDING_INVITE_TOKEN } from '../../store/pendingActions';
import { Button, FormTextField, Sheet, Text, type SheetProps } from '../ui';

/** Opens an invite from a pasted link, for mail that is read on another device. */
export function JoinClubSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const user = useCurrentUser();
  const setPendingToken = useSetPersistedValue(PENDING_INVITE_TOKEN);
  const [token, setToken] = useState<string>();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(inviteLinkSchema),
    defaultValues: { link: '' },
  });

  const submitLink = handleSubmit(({ link }) => {
    const appLink = parseAppLink(link);
    setToken(appLink?.kind === 'invite' ? appLink.token : undefined);
  });

  function handleClose() {
    onClose();
    if (token) {
      setPendingToken(token);
      setToken(undefined);
      reset();
    }
  }

  return (
    <Sheet
      isOpen={isOpen && !token}
      onClose={handleClose}
      title="Join a club"
      footer={<Button label="Open invite" onPress={submitLink} />}
    >
      <Text color="textSecondary">
        Ask the club’s admin to invite{' '}
        <Text variant="bodyBold">{user?.email}</Text>. Then open the link in
        that mail on this device, or paste it here.
      </Text>
      <FormTextField
        control={control}
        name="link"
        label="Invite link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitLink()}
      />
    </Sheet>
  );
}
