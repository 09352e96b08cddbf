import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';
import { useSyncNow } from '../../hooks/useApi';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { showFlash } from '../../services/flashMessage';
import { createThemedStyles, radii } from '../../theme';
import { Button, Card, Column, Icon, Row, Text } from '../ui';
import { describeSyncStatus } from './describeSyncStatus';
import { DownloadProgressBar } from './DownloadProgressBar';
import { useFormatInstant } from './useFormatInstant';

export function SyncSummaryCard() {
  const styles = useStyles();
  const status = useSyncStatus();
  const { label, detail, icon, color } = describeSyncStatus(status);
  const formatInstant = useFormatInstant();
  const syncNow = useSyncNow();
  const [isSyncing, setIsSyncing] = useState(false);

  async function handleSync() {
    setIsSyncing(true);
    if (!(await syncNow())) {
      showFlash({
        type: 'info',
        message: 'Couldn’t sync just now. Chalkline keeps trying.',
      });
    }
    setIsSyncing(false);
  }

  return (
    <Card>
      <Column gap="lg">
        <Row gap="md" style={styles.summary}>
          <View style={styles.icon}>
            <Icon icon={icon} size={26} color={color} />
          </View>
          <Column gap="xs" isFlexible>
            <Text role="heading" variant="heading">
              {label}
            </Text>
            <Text color="textSecondary">{detail}</Text>
            {status.lastSuccessMs !== undefined && (
              <Text variant="caption" color="textSecondary">
                {`Last synced ${formatInstant(status.lastSuccessMs)}`}
              </Text>
            )}
          </Column>
        </Row>
        {status.download && <DownloadProgressBar progress={status.download} />}
        <Button
          label="Sync now"
          variant="secondary"
          icon={RefreshCw}
          isCompact
          isLoading={isSyncing}
          onPress={handleSync}
        />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { alignItems: 'flex-start' },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
