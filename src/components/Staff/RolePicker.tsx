import {
  INVITE_ROLES,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
  type InviteRole,
} from '../../domain/club/staff';
import { PickerField } from '../ui';

const OPTIONS = INVITE_ROLES.map(value => ({
  value,
  label: ROLE_LABELS[value],
}));

interface RolePickerProps {
  value: InviteRole;
  onChange: (role: InviteRole) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps) {
  return (
    <PickerField
      label="Role"
      hint={ROLE_DESCRIPTIONS[value]}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
