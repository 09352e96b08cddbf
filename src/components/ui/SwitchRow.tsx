import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.white}
          trackColor={{ false: colors.borderStrong, true: colors.training }}
        />
      }
    />
  );
}
