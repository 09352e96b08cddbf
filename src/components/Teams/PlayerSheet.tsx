import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Player } from '../../domain/documents/types';
import type { PlayerFields } from '../../domain/team/roster';
import {
  createPlayerSchema,
  toPlayerFields,
  toPlayerFormValues,
} from '../../domain/team/teamSchemas';
import { spacing } from '../../theme';
import { Button, Column, FormTextField, Sheet } from '../ui';

interface PlayerSheetProps {
  isOpen: boolean;
  /** Undefined adds a player. */
  player?: Player;
  players: readonly Player[];
  onSubmit: (fields: PlayerFields) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** The form keeps what was typed while the sheet is closed, so a stray swipe loses nothing. */
export function PlayerSheet({
  isOpen,
  player,
  players,
  onSubmit,
  onRemove,
  onClose,
}: PlayerSheetProps) {
  const [outcome, setOutcome] = useState<'submitted' | 'removed'>();
  const otherPlayers = players.filter(({ id }) => id !== player?.id);
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: toPlayerFormValues(player),
    resolver: yupResolver(createPlayerSchema(otherPlayers)),
  });
  const submit = handleSubmit(values => {
    onSubmit(toPlayerFields(values));
    setOutcome('submitted');
  });

  function handleClose() {
    setOutcome(undefined);
    onClose();
    if (outcome === 'submitted') {
      reset();
    } else if (outcome === 'removed') {
      onRemove?.();
    }
  }

  return (
    <Sheet
      title={player ? 'Edit player' : 'New player'}
      isOpen={isOpen && !outcome}
      onClose={handleClose}
      footer={
        <>
          <Button
            label={player ? 'Done' : 'Add to team'}
            isDisabled={!!outcome}
            onPress={submit}
          />
          {onRemove && (
            <Button
              variant="secondary"
              label="Remove from team"
              onPress={() => setOutcome('removed')}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('number')}
      />
      <View style={styles.row}>
        <View style={styles.number}>
          <FormTextField
            control={control}
            name="number"
            label="Number"
            inputMode="numeric"
          />
        </View>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="position"
            label="Position"
            placeholder="Goalkeeper, LB, Pivot"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </Column>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  number: { width: '36%' },
});
