import { StackActions, useNavigation } from '@react-navigation/native';
import { useEmailCodes, type CodePurpose } from './useEmailCodes';
import { useRequest } from './useRequest';

/** Returns a function that mails a code and opens the screen that takes it. */
export function useOpenCodeEntry(stackAction: 'push' | 'replace') {
  const navigation = useNavigation();
  const { requestCode } = useEmailCodes();
  const { run } = useRequest({ isErrorFlashed: true });
  return (email: string, purpose: CodePurpose) =>
    run(async () => {
      await requestCode(email, purpose);
      navigation.dispatch(
        StackActions[stackAction]('EnterCode', { email, purpose }),
      );
    });
}
