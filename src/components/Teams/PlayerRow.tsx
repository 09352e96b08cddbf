import type { PlayerFields } from '../../domain/team/roster';
import { ListRow, type ListRowProps } from '../ui';
import { ShirtNumber } from './ShirtNumber';

interface PlayerRowProps extends Pick<
  ListRowProps,
  'value' | 'trailing' | 'onPress'
> {
  player: PlayerFields;
  isMuted?: boolean;
}

export function PlayerRow({ player, isMuted, ...rowProps }: PlayerRowProps) {
  return (
    <ListRow
      title={player.name}
      subtitle={player.position}
      leading={<ShirtNumber player={player} isMuted={isMuted} />}
      {...rowProps}
    />
  );
}
