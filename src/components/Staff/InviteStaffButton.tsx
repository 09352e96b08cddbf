import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEditGuard } from '../../hooks/useEditGuard';
import { Button } from '../ui';

export function InviteStaffButton() {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  return (
    <Button
      label="Invite staff"
      icon={UserPlus}
      onPress={() => guardEdit(() => navigation.navigate('InviteStaff'))}
    />
  );
}
