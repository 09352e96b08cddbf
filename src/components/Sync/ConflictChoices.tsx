import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import {
  resolveConflict,
  type ConflictChoice,
} from '../../domain/documents/conflicts';
import type { ClubDocument } from '../../domain/documents/types';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import { showFlash } from '../../services/flashMessage';
import { replaceDocuments } from '../../store/thunks/documents';
import { Button, Column, Row, Text } from '../ui';

const CONFIRMATIONS: Record<ConflictChoice, string> = {
  current: 'Current version kept',
  copy: 'Conflict copy kept',
  both: 'Both versions kept',
};

interface ConflictChoicesProps {
  current: ClubDocument;
  copy: ClubDocument;
}

/** Keep this, keep that, or keep both. Each button is under its version. */
export function ConflictChoices({ current, copy }: ConflictChoicesProps) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const write = useStorageWrite();

  function applyChoice(choice: ConflictChoice) {
    if (!write(replaceDocuments(resolveConflict(current, copy, choice)))) {
      return;
    }
    // The server does not turn an ordinary document back into a conflict copy.
    const undo = {
      label: 'Undo',
      onPress: () =>
        write(replaceDocuments(choice === 'copy' ? [current, copy] : [copy])),
    };
    showFlash({
      message: CONFIRMATIONS[choice],
      action: choice === 'both' ? undefined : undo,
    });
    const isCopyDeleted = choice !== 'both';
    navigation.dispatch(
      StackActions.pop(isCopyDeleted && isAboveCopyScreen() ? 2 : 1),
    );
  }

  function isAboveCopyScreen(): boolean {
    const routes = navigation.getState()?.routes ?? [];
    const previousParameters = routes[routes.length - 2]?.params ?? {};
    return Object.values(previousParameters).includes(copy.id);
  }

  return (
    <Column gap="sm">
      <Row style={styles.buttons}>
        <Button
          label={current.deleted ? 'Keep deleted' : 'Keep current'}
          onPress={() => guardEdit(() => applyChoice('current'))}
          style={styles.button}
        />
        <Button
          label="Keep copy"
          onPress={() => guardEdit(() => applyChoice('copy'))}
          style={styles.button}
        />
      </Row>
      {!current.deleted && (
        <Button
          label="Keep both"
          variant="secondary"
          icon={Copy}
          onPress={() => guardEdit(() => applyChoice('both'))}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        A version that you don’t keep goes to Recently deleted.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flex: 1 },
});
