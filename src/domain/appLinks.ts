/** The document type that each link path opens. */
const DOCUMENT_TYPES_BY_PATH = {
  exercise: 'exercise',
  session: 'session',
  match: 'matchSetup',
  event: 'event',
} as const;

type DocumentPath = keyof typeof DOCUMENT_TYPES_BY_PATH;

export interface DocumentLink {
  documentType: (typeof DOCUMENT_TYPES_BY_PATH)[DocumentPath];
  documentId: string;
}

export type AppLink =
  | { kind: 'signIn' | 'invite'; token: string }
  | { kind: 'document'; target: DocumentLink };

const LINK_PATTERN =
  /(?:chalkline:\/\/|https?:\/\/\S+\/open\/)(sign-in|invite|exercise|session|match|event)\/([\w-]{1,128})(?![\w-])/;

/**
 * Finds a link to the app in `text`: a `chalkline://` URL, or the address of the
 * server's page that opens one, which is what a coach copies from a mail.
 */
export function parseAppLink(text: string): AppLink | undefined {
  const [, path, parameter] = LINK_PATTERN.exec(text) ?? [];
  if (!parameter) {
    return undefined;
  }
  switch (path) {
    case 'sign-in':
      return { kind: 'signIn', token: parameter };
    case 'invite':
      return { kind: 'invite', token: parameter };
    default:
      return {
        kind: 'document',
        target: {
          documentType: DOCUMENT_TYPES_BY_PATH[path as DocumentPath],
          documentId: parameter.toLowerCase(),
        },
      };
  }
}
