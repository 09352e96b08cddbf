import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Sport } from '../../domain/documents/types';
import { buildTemplateExercise } from '../../domain/templates/buildTemplate';
import { listTemplates } from '../../domain/templates/templates';
import { LoopingBoard } from '../BoardPlayer/LoopingBoard';

/** A play of `sport` that loops behind a heading while its screen is in front. */
export function HeroBoard({ sport }: { sport: Sport }) {
  const isFocused = useIsFocused();
  const board = useMemo(() => {
    const [template] = listTemplates(sport);
    return template && buildTemplateExercise(template);
  }, [sport]);
  return (
    board && (
      <LoopingBoard
        key={sport}
        board={board}
        isPaused={!isFocused}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
