import { View } from 'react-native';
import { AcceptInviteForm } from '../../components/Auth/AcceptInviteForm';
import { HeroLayout } from '../../components/Auth/HeroLayout';
import { RequestBanner } from '../../components/Auth/RequestBanner';
import { Banner, Button, Column, Skeleton, Text } from '../../components/ui';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../domain/club/staff';
import { useClearOnClose } from '../../hooks/useClearOnClose';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useInviteSummary } from '../../hooks/useInviteSummary';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigators/routeParameters';
import { PENDING_INVITE_TOKEN } from '../../store/pendingActions';

function InviteSkeleton() {
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      <Column>
        <Skeleton width="40%" height={18} />
        <Skeleton width="85%" height={14} />
        <Skeleton height={50} />
      </Column>
    </View>
  );
}

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { token } = route.params;
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { invite, error, retry } = useInviteSummary(token);
  useClearOnClose(PENDING_INVITE_TOKEN);

  function renderContent() {
    if (error) {
      return <RequestBanner error={error} onRetry={retry} />;
    }
    if (!invite || !user) {
      return <InviteSkeleton />;
    }
    if (invite.invitedEmail !== user.email) {
      return (
        <>
          <Banner
            tone="yellow"
            message={`This invite was sent to ${invite.invitedEmail}, and you’re signed in as ${user.email}.`}
          />
          <Button label="Sign in with the invited address" onPress={signOut} />
        </>
      );
    }
    return (
      <>
        <Column gap="xs">
          <Text variant="heading">Your role: {ROLE_LABELS[invite.role]}</Text>
          <Text color="textSecondary">{ROLE_DESCRIPTIONS[invite.role]}</Text>
        </Column>
        <AcceptInviteForm
          token={token}
          invite={invite}
          user={user}
          onJoined={navigation.goBack}
        />
      </>
    );
  }

  return (
    <HeroLayout
      title={invite ? `Join ${invite.clubName}` : 'Your invite'}
      subtitle={
        invite?.inviterName
          ? `${invite.inviterName} invited you to the coaching staff.`
          : 'Coaching staff plan together in Chalkline.'
      }
    >
      {renderContent()}
      <Button
        label={error ? 'Close' : 'Not now'}
        variant="secondary"
        onPress={navigation.goBack}
      />
    </HeroLayout>
  );
}
