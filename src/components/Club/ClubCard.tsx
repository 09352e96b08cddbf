import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { ROLE_LABELS } from '../../domain/club/staff';
import type { Club } from '../../domain/documents/types';
import { useClubAccess } from '../../hooks/useClubAccess';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { ClubCrest } from './ClubCrest';
import { ClubSwitcherSheet } from './ClubSwitcherSheet';
import { NavyCard } from './NavyCard';

/** The active club's crest and name. It opens the club switcher. */
export function ClubCard({ club }: { club: Club }) {
  const { role } = useClubAccess(club.id);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${club.name}, ${ROLE_LABELS[role]}, switch club`}
        onPress={() => setIsSwitcherOpen(true)}
      >
        <NavyCard>
          <Row gap="lg">
            <ClubCrest club={club} size={64} />
            <Column gap="xs" isFlexible>
              <Text variant="overline" color="accent">
                {ROLE_LABELS[role]}
              </Text>
              <Text
                variant="title"
                color="onNavy"
                numberOfLines={3}
                maxFontSizeMultiplier={1.3}
              >
                {club.name}
              </Text>
            </Column>
            <Icon icon={ChevronsUpDown} color="onNavySecondary" />
          </Row>
        </NavyCard>
      </Touchable>
      <ClubSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </>
  );
}
