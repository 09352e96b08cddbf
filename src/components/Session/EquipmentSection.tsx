import { useMemo } from 'react';
import { View } from 'react-native';
import type { Exercise } from '../../domain/documents/types';
import {
  countEquipment,
  formatEquipment,
} from '../../domain/session/equipment';
import type { ResolvedSession } from '../../domain/session/resolveSession';
import { getSurfaceKind } from '../../domain/surfaces/geometry';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BoardItemIcon } from '../Board/BoardItemIcon';
import { Row, Section, Text } from '../ui';

/** What to bring, counted from the session's boards. Without equipment it draws nothing. */
export function EquipmentSection({
  resolved,
}: {
  resolved: ResolvedSession<Exercise>;
}) {
  const styles = useStyles();
  const boards = useMemo(
    () => resolved.entries.flatMap(({ exercise }) => exercise ?? []),
    [resolved],
  );
  const counts = useMemo(() => countEquipment(boards), [boards]);
  const [firstBoard] = boards;
  if (!firstBoard || counts.length === 0) {
    return null;
  }
  const kind = getSurfaceKind(firstBoard.sport, firstBoard.surface);
  return (
    <Section title="Equipment" detail="From the boards">
      <Row isWrapping>
        {counts.map(({ type, count }) => (
          <Row key={type} style={styles.item}>
            <View style={styles.icon}>
              <BoardItemIcon
                kind={type === 'puck' ? 'iceHockey' : kind}
                type={type === 'puck' ? 'ball' : type}
                size={20}
              />
            </View>
            <Text variant="label">{formatEquipment({ type, count })}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  icon: {
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.navyRaised,
  },
}));
