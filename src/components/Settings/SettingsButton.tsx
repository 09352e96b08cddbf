import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../ui';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Settings"
      icon={Settings}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
