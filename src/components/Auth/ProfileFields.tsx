import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import type { ProfileFormValues } from '../../domain/account/schemas';
import { FormTextField } from '../ui';
import { SportCards } from './SportCards';

/** A newcomer's name and sport, in the surrounding `FormProvider`. `children` go between them. */
export function ProfileFields({ children }: { children?: ReactNode }) {
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        placeholder="As your staff know you"
        autoComplete="name"
        autoCapitalize="words"
      />
      {children}
      <Controller
        control={control}
        name="defaultSport"
        render={({ field }) => (
          <SportCards value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}
