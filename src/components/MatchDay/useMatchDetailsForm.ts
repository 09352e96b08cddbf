import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Resolver } from 'react-hook-form';
import { object } from 'yup';
import type { MatchDetails } from '../../domain/matchDay/matchDayEdits';
import { createTitleSchema } from '../../domain/titleSchema';

/** The other details come from pickers, which offer only valid values. */
const resolver = yupResolver(
  object({ opponent: createTitleSchema('Enter the opponent.') }),
) as unknown as Resolver<MatchDetails>;

export function useMatchDetailsForm(defaultValues: MatchDetails) {
  return useForm({ defaultValues, resolver });
}
