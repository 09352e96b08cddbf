import { StackActions, useNavigation } from '@react-navigation/native';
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
import { BottomBar, Button, Column, Row } from '../ui';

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

  function renderButton(choice: ConflictChoice, label: string) {
    return (
      <Button
        label={label}
        variant={choice === 'both' ? 'secondary' : 'primary'}
        isCompact
        onPress={() => guardEdit(() => applyChoice(choice))}
        style={choice !== 'both' && styles.button}
      />
    );
  }

  return (
    <BottomBar>
      <Column gap="sm">
        <Row style={styles.buttons}>
          {renderButton(
            'current',
            current.deleted ? 'Keep deleted' : 'Keep current',
          )}
          {renderButton('copy', 'Keep copy')}
        </Row>
        {!current.deleted && renderButton('both', 'Keep both')}
      </Column>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flex: 1 },
});
