import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/describeError';
import type { Club } from '../../domain/documents/types';
import { useApi, useSyncNow } from '../../hooks/useApi';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { showFlash } from '../../services/flashMessage';
import { Button, Card, Row, Text, useConfirm } from '../ui';
import { ClubCrest } from './ClubCrest';

/** Sharp in print, and far below the server's limit of 2 MB. */
const MAX_CREST_SIDE_PIXELS = 512;

/** The crest, with an admin's controls for it. */
export function CrestCard({ club }: { club: Club }) {
  const api = useApi();
  const syncNow = useSyncNow();
  const confirm = useConfirm();
  const { imagePicker } = useServices();
  const upload = useRequest({ isErrorFlashed: true });
  const removal = useRequest({ isErrorFlashed: true });

  async function chooseCrest() {
    const result = await imagePicker.pickImage(MAX_CREST_SIDE_PIXELS);
    if (result.outcome === 'unsupportedFormat') {
      showFlash({ type: 'danger', message: getErrorMessage('invalid_image') });
    } else if (result.outcome === 'picked') {
      await api.clubs.uploadCrest(club.id, result.image.base64);
      await syncNow();
    }
  }

  async function removeCrest() {
    const isConfirmed = await confirm({
      title: 'Remove the crest?',
      message: 'It disappears from the app and from new PDFs.',
      confirmLabel: 'Remove crest',
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.clubs.deleteCrest(club.id);
      await syncNow();
    }
  }

  return (
    <Card style={styles.card}>
      <ClubCrest club={club} size={96} />
      <Text variant="caption" color="textSecondary" align="center">
        A PNG or JPEG crest is printed on your PDFs.
      </Text>
      <Row isWrapping style={styles.buttons}>
        <Button
          label={club.crestVersion ? 'Change crest' : 'Add crest'}
          variant="secondary"
          icon={ImagePlus}
          isCompact
          isLoading={upload.isPending}
          onPress={() => upload.run(chooseCrest)}
        />
        {club.crestVersion !== undefined && (
          <Button
            label="Remove"
            variant="plain"
            isCompact
            isLoading={removal.isPending}
            onPress={() => removal.run(removeCrest)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  buttons: { justifyContent: 'center' },
});
