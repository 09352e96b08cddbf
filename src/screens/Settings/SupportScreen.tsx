import { yupResolver } from '@hookform/resolvers/yup';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { PromptLayout } from '../../components/Auth/PromptLayout';
import {
  Banner,
  Button,
  FormTextField,
  Text,
  useDiscardGuard,
} from '../../components/ui';
import { supportMessageSchema } from '../../domain/account/schemas';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSupportOutbox } from '../../hooks/useSupportOutbox';
import type { ScreenProps } from '../../navigators/routeParameters';

export function SupportScreen({ route }: ScreenProps<'Support'>) {
  const user = useCurrentUser();
  const { send, waitingMessages } = useSupportOutbox();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(supportMessageSchema),
    defaultValues: { body: route.params?.draft ?? '' },
  });
  useDiscardGuard(formState.isDirty);

  const submitMessage = handleSubmit(({ body }) => {
    if (send(body)) {
      Keyboard.dismiss();
      reset({ body: '' });
      setHasSubmitted(true);
    }
  });

  return (
    <PromptLayout
      headerTitle="Support"
      icon={LifeBuoy}
      title="How can we help?"
      message={
        <>
          Ask a question, report a problem or suggest something. We reply to{' '}
          <Text variant="bodyBold">{user?.email}</Text>.
        </>
      }
    >
      {waitingMessages.length > 0 && (
        <Banner
          tone="blue"
          icon={CloudUpload}
          message={`${formatCount(waitingMessages.length, 'message')} waiting. Saved on this device, and sent as soon as Chalkline can be reached.`}
        />
      )}
      {hasSubmitted && waitingMessages.length === 0 && (
        <Banner
          tone="green"
          icon={CircleCheck}
          message="Message sent. Thank you."
        />
      )}
      <FormTextField
        control={control}
        name="body"
        label="Message"
        placeholder="What happened, and what did you expect?"
        multiline
        style={styles.message}
      />
      <Button label="Send message" icon={Send} onPress={submitMessage} />
    </PromptLayout>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160, maxHeight: 260 },
});
