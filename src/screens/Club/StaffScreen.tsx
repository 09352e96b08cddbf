import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { OfflineBanner } from '../../components/Club/OfflineBanner';
import { InviteStaffButton } from '../../components/Staff/InviteStaffButton';
import { MemberMenu } from '../../components/Staff/MemberMenu';
import { MemberRow } from '../../components/Staff/MemberRow';
import {
  BottomBar,
  Columns,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import {
  listInvites,
  listMembers,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
  ROLES,
} from '../../domain/club/staff';
import type { Membership } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMemberships } from '../../hooks/useMemberships';
import { useStaffActions } from '../../hooks/useStaffActions';
import { useTheme } from '../../theme';

function RoleGuide() {
  return (
    <Section title="Who can do what">
      <Text color="textSecondary">
        Everyone on the staff sees the whole club, and nobody else sees any of
        it.
      </Text>
      <ListCard>
        {ROLES.map(role => (
          <ListRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function StaffScreen() {
  const userId = useCurrentUser()?.id;
  const { isAdmin } = useClubAccess();
  const { colors } = useTheme();
  const memberships = useMemberships();
  const actions = useStaffActions();
  const [menuMembership, setMenuMembership] = useState<Membership>();

  function renderSection(title: string, rows: Membership[]) {
    return (
      rows.length > 0 && (
        <Section title={title} detail={String(rows.length)}>
          <ListCard>
            {rows.map(membership => (
              <MemberRow
                key={membership.id}
                membership={membership}
                onPress={
                  isAdmin || membership.userId === userId
                    ? () => setMenuMembership(membership)
                    : undefined
                }
              />
            ))}
          </ListCard>
        </Section>
      )
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Staff & sharing"
        actions={
          actions.isPending && (
            <ActivityIndicator aria-label="Saving" color={colors.text} />
          )
        }
      />
      <ScrollContent isFullWidth>
        <OfflineBanner consequence="Changing the staff needs a connection." />
        <Columns
          first={
            <>
              {renderSection('Members', listMembers(memberships))}
              {renderSection('Pending invites', listInvites(memberships))}
            </>
          }
          second={<RoleGuide />}
        />
      </ScrollContent>
      {isAdmin && (
        <BottomBar>
          <InviteStaffButton />
        </BottomBar>
      )}
      <MemberMenu
        membership={menuMembership}
        actions={actions}
        onClose={() => setMenuMembership(undefined)}
      />
    </Screen>
  );
}
