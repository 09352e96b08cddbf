import { object, string } from 'yup';
import { emailSchema, profileSchema } from '../account/schemas';
import { parseAppLink } from '../appLinks';
import { createTitleSchema } from '../titleSchema';
import { INVITE_ROLES } from './staff';

const clubNameSchema = createTitleSchema(
  'Enter the name of your club or team.',
);

export const clubSchema = object({ clubName: clubNameSchema });

/** `clubName` is required when the validation context has `needsClub`. */
export const onboardingSchema = profileSchema.shape({
  clubName: string()
    .defined()
    .when('$needsClub', { is: true, then: () => clubNameSchema }),
});

export const inviteLinkSchema = object({
  link: string()
    .required('Paste the link from your invite.')
    .test({
      message: 'That isn’t an invite link. Copy the whole link from the mail.',
      test: text => !text || parseAppLink(text)?.kind === 'invite',
    }),
});

export const inviteSchema = object({
  email: emailSchema,
  role: string().oneOf(INVITE_ROLES).required(),
});

export const DELETION_KEYWORD = 'DELETE';

export const clubDeletionSchema = object({
  keyword: string()
    .trim()
    .uppercase()
    .defined()
    .oneOf<string>([DELETION_KEYWORD], `Type ${DELETION_KEYWORD} to go on.`),
});
