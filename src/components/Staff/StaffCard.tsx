import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  getMemberName,
  listInvites,
  listMembers,
} from '../../domain/club/staff';
import { formatCount } from '../../domain/text';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useMemberships } from '../../hooks/useMemberships';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Avatar, Card, ListRow } from '../ui';
import { InviteStaffButton } from './InviteStaffButton';

/** The staff at a glance, on the Club tab. */
export function StaffCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isAdmin } = useClubAccess();
  const maxAvatarCount = useWindowLayout().hasLargeText ? 1 : 3;
  const memberships = useMemberships();
  const members = listMembers(memberships);
  const inviteCount = listInvites(memberships).length;
  const counts = [
    formatCount(members.length, 'member'),
    inviteCount > 0 && `${inviteCount} invited`,
  ];
  return (
    <Card isFlush>
      <ListRow
        title="Staff & sharing"
        subtitle={counts.filter(Boolean).join(' · ')}
        leading={
          <View style={styles.avatars}>
            {members.slice(0, maxAvatarCount).map(member => (
              <View key={member.id} style={styles.avatar}>
                <Avatar name={getMemberName(member)} size={36} />
              </View>
            ))}
          </View>
        }
        onPress={() => navigation.navigate('Staff')}
      />
      {isAdmin && (
        <View style={styles.action}>
          <InviteStaffButton />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatars: { flexDirection: 'row', paddingLeft: spacing.sm },
  avatar: {
    marginLeft: -spacing.sm,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { padding: spacing.lg, paddingTop: 0 },
}));
