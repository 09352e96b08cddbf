import { StyleSheet, View } from 'react-native';
import { getDocumentTitle } from '../../domain/documents/labels';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useDataLayer';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import type { PendingMutation } from '../../store/slices/mutationQueue';
import {
  discardRejectedMutation,
  retryRejectedMutation,
} from '../../store/thunks/mutations';
import { spacing } from '../../theme';
import { Button, Column, Row, Section, Text, useConfirm } from '../ui';
import { CappedList } from './CappedList';
import { describeRejection } from './describeRejection';
import { DocumentRow } from './DocumentRow';
import { useDescribeChange } from './useDescribeChange';

interface RefusalActionsProps {
  mutations: PendingMutation[];
  /** Names them to a screen reader. */
  subject: string;
}

function RefusalActions({ mutations, subject }: RefusalActionsProps) {
  const write = useStorageWrite();
  const confirm = useConfirm();
  const isSingle = mutations.length === 1;

  function handleRetry() {
    mutations.forEach(({ sequence }) => write(retryRejectedMutation(sequence)));
  }

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: `Discard ${isSingle ? 'this change' : subject}?`,
      message:
        'What was refused exists only on this device, so this can’t be undone. The club’s version stays as it is.',
      confirmLabel: isSingle ? 'Discard change' : 'Discard changes',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutations.forEach(({ sequence }) =>
        write(discardRejectedMutation(sequence)),
      );
    }
  }

  return (
    <Row isWrapping>
      <Button
        label={isSingle ? 'Try again' : 'Try all again'}
        accessibilityLabel={`Try again: ${subject}`}
        isCompact
        onPress={handleRetry}
        style={styles.button}
      />
      <Button
        label={isSingle ? 'Discard' : 'Discard all'}
        accessibilityLabel={`Discard: ${subject}`}
        variant="secondary"
        isCompact
        onPress={handleDiscard}
        style={styles.button}
      />
    </Row>
  );
}

const MIN_BULK_ACTION_COUNT = 3;

/** The changes that the server refused, each with its reason. */
export function RefusedChanges() {
  const queue = useAppSelector(state => state.mutationQueue);
  const describeChange = useDescribeChange();
  const mutations = queue.filter(({ state }) => state === 'rejected');
  if (mutations.length === 0) {
    return null;
  }

  return (
    <Section title="Refused" detail={String(mutations.length)}>
      <CappedList
        items={mutations}
        renderItem={mutation => (
          <View key={mutation.sequence}>
            <DocumentRow
              document={mutation.document}
              detail={describeChange(mutation.document)}
            />
            <Column style={styles.reason}>
              {mutation.rejection && (
                <Text color="danger">
                  {describeRejection(mutation.rejection)}
                </Text>
              )}
              <RefusalActions
                mutations={[mutation]}
                subject={getDocumentTitle(mutation.document)}
              />
            </Column>
          </View>
        )}
      />
      {mutations.length >= MIN_BULK_ACTION_COUNT && (
        <RefusalActions
          mutations={mutations}
          subject={`all ${formatCount(mutations.length, 'change')}`}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
