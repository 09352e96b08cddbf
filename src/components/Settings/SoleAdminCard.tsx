import { useState } from 'react';
import {
  getMemberName,
  listMembers,
  ROLE_LABELS,
} from '../../domain/club/staff';
import type { Club } from '../../domain/documents/types';
import { formatCount } from '../../domain/text';
import { useMemberships } from '../../hooks/useMemberships';
import { useStaffActions } from '../../hooks/useStaffActions';
import { ClubCrest } from '../Club/ClubCrest';
import { Button, Card, Column, MenuSheet, Row, Text } from '../ui';

interface SoleAdminCardProps {
  club: Club;
  onDelete: () => void;
}

/** A club whose only admin is the user, and the two ways to resolve that. */
export function SoleAdminCard({ club, onDelete }: SoleAdminCardProps) {
  const { transferAdmin, isPending } = useStaffActions();
  const [isChoosing, setIsChoosing] = useState(false);
  const otherMembers = listMembers(useMemberships(club.id)).filter(
    ({ role }) => role !== 'admin',
  );
  const hasOtherMembers = otherMembers.length > 0;
  return (
    <Card>
      <Row gap="md">
        <ClubCrest club={club} size={40} />
        <Column gap="xs" isFlexible>
          <Text variant="subheading">{club.name}</Text>
          <Text variant="caption" color="textSecondary">
            {hasOtherMembers
              ? formatCount(otherMembers.length, 'other member')
              : 'You’re its only member'}
          </Text>
        </Column>
      </Row>
      <Row isWrapping>
        {hasOtherMembers && (
          <Button
            label="Transfer admin"
            accessibilityLabel={`Transfer admin of ${club.name}`}
            isCompact
            isLoading={isPending}
            onPress={() => setIsChoosing(true)}
            style={{ flexGrow: 1 }}
          />
        )}
        <Button
          label="Delete club"
          accessibilityLabel={`Delete club ${club.name}`}
          variant="secondary"
          isCompact
          onPress={onDelete}
          style={{ flexGrow: 1 }}
        />
      </Row>
      <MenuSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Who takes over?"
        items={otherMembers.map(member => ({
          label: getMemberName(member),
          description: `${ROLE_LABELS[member.role]} · ${member.invitedEmail}`,
          onPress: () => transferAdmin(member),
        }))}
      />
    </Card>
  );
}
