import { object, string } from 'yup';
import { emailSchema, profileSchema } from '../account/schemas';
import { createTitleSchema } from '../titleSchema';
import { INVITE_ROLES } from './staff';

export const clubSchema = object({
  clubName: createTitleSchema('Enter the name of your club or team.'),
});

export const onboardingSchema = profileSchema.concat(clubSchema);

export const inviteSchema = object({
  email: emailSchema,
  role: string().oneOf(INVITE_ROLES).required(),
});
