import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';
import { getMemberName, ROLE_LABELS } from '../../domain/club/staff';
import type { Membership, Role } from '../../domain/documents/types';
import { useActiveClub } from '../../hooks/useActiveClub';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing, type Tone } from '../../theme';
import { Avatar, Badge, Icon, Text, Touchable } from '../ui';

const MIN_INLINE_BADGE_WIDTH = 360;

const ROLE_TONES: Record<Role, Tone> = {
  admin: 'purple',
  editor: 'green',
  viewer: 'gray',
};

function useMemberDetail({
  invitedEmail,
  status,
  inviteExpiresAt,
}: Membership) {
  const { formatDate } = useLocale();
  if (status !== 'invited' || !inviteExpiresAt) {
    return invitedEmail;
  }
  const expiry = new Date(inviteExpiresAt);
  return expiry > new Date()
    ? `Invite expires ${formatDate(expiry, 'dayMonth')}`
    : 'Invite expired';
}

interface MemberRowProps {
  membership: Membership;
  /** Omitted when the user can do nothing with this member. */
  onPress?: () => void;
}

export function MemberRow({ membership, onPress }: MemberRowProps) {
  const { role, userId } = membership;
  const { hasLargeText, width } = useWindowLayout();
  const isStacked = hasLargeText || width < MIN_INLINE_BADGE_WIDTH;
  const isCurrentUser = useCurrentUser()?.id === userId;
  const isOwner = useActiveClub()?.ownerId === userId;
  const detail = useMemberDetail(membership);
  const name = getMemberName(membership);
  const title = isCurrentUser ? `${name} (you)` : name;
  const roleLabel = isOwner ? 'Owner' : ROLE_LABELS[role];
  const badge = <Badge label={roleLabel} tone={ROLE_TONES[role]} />;

  const content = (
    <>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2} style={styles.text}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.text}
        >
          {detail}
        </Text>
        {isStacked && badge}
      </View>
      {!isStacked && badge}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={`${title}, ${roleLabel}, ${detail}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <View style={styles.menuIcon}>
        <Icon icon={EllipsisVertical} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  text: { alignSelf: 'stretch' },
  menuIcon: { marginHorizontal: -6 },
});
