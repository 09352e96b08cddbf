import { string } from 'yup';
import { collapseWhitespace, MAX_TITLE_LENGTH } from './text';

/** A required one-line title or name. `requiredMessage` is shown when it is blank. */
export function createTitleSchema(requiredMessage: string) {
  return string()
    .transform(collapseWhitespace)
    .required(requiredMessage)
    .max(MAX_TITLE_LENGTH, `Use up to ${MAX_TITLE_LENGTH} characters.`);
}
