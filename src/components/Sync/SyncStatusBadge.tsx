import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { describeSyncStatus } from './describeSyncStatus';

/** The quiet status in a tab's header. It opens the Sync screen. */
export function SyncStatusBadge() {
  const navigation = useNavigation();
  const { label, icon, color } = describeSyncStatus(useSyncStatus());
  return (
    <Touchable
      label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.badge}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text
        variant="caption"
        color={color === 'danger' ? 'danger' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
