import Plus from 'lucide-react-native/icons/plus';
import { getFormationLabel } from '../../domain/matchDay/matchFormat';
import {
  listStarters,
  type Member,
  type Position,
} from '../../domain/matchDay/squad';
import { PlayerRow } from '../Teams/PlayerRow';
import { ShirtNumber } from '../Teams/ShirtNumber';
import { Button, Columns, ListCard, ListRow, Section } from '../ui';
import type { LineUp } from './useLineUp';

/** The squad as lists: starting, substitutes, not selected and unavailable. */
export function LineUpLists({ lineUp: { squad, select } }: { lineUp: LineUp }) {
  function renderPosition(position: Position) {
    const { token, member } = position;
    const onPress = select && (() => select({ kind: 'position', position }));
    const label = getFormationLabel(token);
    return member ? (
      <PlayerRow key={token.id} player={member} onPress={onPress} />
    ) : (
      <ListRow
        key={token.id}
        title={select ? 'Choose a player' : 'Not picked yet'}
        subtitle={
          token.type === 'goalkeeper' ? 'Goalkeeper' : `Position ${label}`
        }
        leading={<ShirtNumber isMuted player={{ name: select ? '+' : '?' }} />}
        onPress={onPress}
      />
    );
  }

  function renderMembers(members: readonly Member[], isMuted = false) {
    return (
      members.length > 0 && (
        <ListCard>
          {members.map(member => (
            <PlayerRow
              key={member.name}
              player={member}
              isMuted={isMuted}
              onPress={select && (() => select({ kind: 'member', member }))}
            />
          ))}
        </ListCard>
      )
    );
  }

  function renderOptionalGroup(title: string, members: readonly Member[]) {
    return (
      members.length > 0 && (
        <Section title={title} detail={String(members.length)}>
          {renderMembers(members, true)}
        </Section>
      )
    );
  }

  return (
    <Columns
      first={
        <Section
          title="Starting"
          detail={`${listStarters(squad).length} of ${squad.positions.length}`}
        >
          <ListCard>{squad.positions.map(renderPosition)}</ListCard>
        </Section>
      }
      second={
        <>
          <Section title="Substitutes" detail={String(squad.subs.length)}>
            {renderMembers(squad.subs)}
            {select && (
              <Button
                variant="dashed"
                icon={Plus}
                label="Add a substitute"
                onPress={() => select({ kind: 'bench' })}
              />
            )}
          </Section>
          {renderOptionalGroup('Not selected', squad.reserves)}
          {renderOptionalGroup('Unavailable', squad.unavailable)}
        </>
      }
    />
  );
}
