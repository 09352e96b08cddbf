import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { Exercise } from '../../domain/documents/types';
import { useShareLink } from '../../hooks/useShareLink';
import { IconButton, MenuSheet } from '../ui';

export function ExerciseShareMenu({ exercise }: { exercise: Exercise }) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Share" icon={Share} onPress={() => setIsOpen(true)} />
      <MenuSheet
        title="Share"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          {
            label: 'Export PDF',
            description: 'To print or send to anyone',
            icon: FileText,
            onPress: () =>
              navigation.navigate('PdfPreview', {
                documentType: 'exercise',
                documentId: exercise.id,
              }),
          },
          {
            label: 'Send a link',
            description: 'Opens in Chalkline, for your club’s staff only',
            icon: Link,
            onPress: () => shareLink(exercise, exercise.title),
          },
        ]}
      />
    </>
  );
}
