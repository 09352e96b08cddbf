import { collapseWhitespace, truncateText } from '../domain/text';

/** At 3 bytes for each UTF-16 unit, this stays under the 255 bytes that file systems allow. */
const MAX_PART_LENGTH = 60;

/** Reserved by a file system, or meaningful in a `file://` URI. */
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%\u0000-\u001f\u007f]/g;

/** Returns a valid file name without an extension, such as "Wide overloads 2027-01-12". */
export function createFileName(title: string, suffix = ''): string {
  const cleanTitle = collapseWhitespace(
    title.replace(RESERVED_CHARACTERS, ' '),
  );
  const stem = truncateText(cleanTitle, MAX_PART_LENGTH).replace(
    /^[. ]+|[. ]+$/g,
    '',
  );
  return `${stem || 'Chalkline'} ${suffix}`.trim();
}
