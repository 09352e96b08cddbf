import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface MissingDocumentProps {
  /** The header's title, which names the kind of document: "Exercise". */
  title: string;
  isDeleted: boolean;
  /** Offered for a deleted document, to those who may edit. */
  onRestore?: () => void;
}

/** The whole screen for a document that was deleted or that this account cannot see. */
export function MissingDocument({
  title,
  isDeleted,
  onRestore,
}: MissingDocumentProps) {
  const navigation = useNavigation();
  const noun = title.toLowerCase();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <EmptyState
          icon={FileX}
          title={`This ${noun} ${isDeleted ? 'was deleted' : 'isn’t available'}`}
          message={
            isDeleted
              ? 'It is kept in Recently deleted, where editors can restore it.'
              : 'It belongs to a club that you’re not in, or it hasn’t reached this device yet.'
          }
          action={
            isDeleted && onRestore
              ? { label: 'Restore', onPress: onRestore }
              : { label: 'Go back', onPress: navigation.goBack }
          }
        />
      </ScrollContent>
    </Screen>
  );
}
