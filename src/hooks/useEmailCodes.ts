import type { Schemas } from '../api/types';
import type { RootParameters } from '../navigators/routeParameters';
import { PASSWORD_PROMPT, PASSWORD_RESET_EMAIL } from '../store/pendingActions';
import { useApi } from './useApi';
import { useAuthActions } from './useAuthActions';
import { usePersistedValue, useSetPersistedValue } from './usePersistedValue';

export type CodePurpose = RootParameters['EnterCode']['purpose'];

/** Requests and verifies the codes and links that the server mails. */
export function useEmailCodes() {
  const api = useApi();
  const { verify } = useAuthActions();
  const [resetEmail, setResetEmail] = usePersistedValue(PASSWORD_RESET_EMAIL);
  const setPasswordPrompt = useSetPersistedValue(PASSWORD_PROMPT);

  async function requestCode(email: string, purpose: CodePurpose) {
    await (purpose === 'confirmEmail'
      ? api.account.resendConfirmationCode()
      : api.auth.requestSignInCode(email));
    setResetEmail(purpose === 'resetPassword' ? email : undefined);
  }

  /** `onVerified` runs before a password prompt opens, so it may close the calling screen. */
  async function verifyCode(
    request: Schemas['VerifyRequest'],
    onVerified: (user: Schemas['User']) => void,
  ) {
    const { user, isPasswordCleared } = await verify(request);
    onVerified(user);
    if (user.email === resetEmail) {
      setPasswordPrompt('forgotten');
    } else if (isPasswordCleared) {
      setPasswordPrompt('cleared');
    }
    setResetEmail(undefined);
  }

  return { requestCode, verifyCode };
}
