import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Exercise, Sport } from '../../domain/documents/types';
import type {
  PlanRouteName,
  ScreenProps,
} from '../../navigators/routeParameters';

type PlanScreenProps = ScreenProps<PlanRouteName>;

/**
 * Returns a function that opens an empty board over the current plan's screen.
 * `onCreate` is called once, when the exercise has been saved and the plan is back.
 */
export function useNewPlanExercise(onCreate: (exerciseId: string) => void) {
  const navigation = useNavigation<PlanScreenProps['navigation']>();
  const route = useRoute<PlanScreenProps['route']>();
  const createdExerciseId = route.params?.createdExerciseId;
  const handleCreate = useEffectEvent(onCreate);

  useEffect(() => {
    if (createdExerciseId) {
      navigation.setParams({ createdExerciseId: undefined });
      handleCreate(createdExerciseId);
    }
  }, [navigation, createdExerciseId]);

  return (sport: Sport, kind?: Exercise['kind']) =>
    navigation.navigate('BoardEditor', { sport, kind, returnTo: route.name });
}
