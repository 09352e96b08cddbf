import Copy from 'lucide-react-native/icons/copy';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../ui';
import type { LineUp } from './useLineUp';

/** One-tap ways to pick the team, shown while a position is vacant. */
export function LineUpShortcuts({
  lineUp: { squad, fill, copy },
}: {
  lineUp: LineUp;
}) {
  if (squad.positions.every(position => position.member) || (!fill && !copy)) {
    return null;
  }
  return (
    <Row isWrapping>
      {fill && (
        <Button
          isCompact
          icon={Users}
          label="Fill from team"
          onPress={fill}
          style={styles.button}
        />
      )}
      {copy && (
        <Button
          isCompact
          variant="secondary"
          icon={Copy}
          label="Copy previous"
          onPress={copy}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
