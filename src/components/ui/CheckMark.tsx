import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';

/** The drawing of a checkbox. The control around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
