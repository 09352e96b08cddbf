import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import moment from 'moment';
import { useState } from 'react';
import type { TrainingSession } from '../../domain/documents/types';
import { copySessionToDate } from '../../domain/session/createSession';
import { parseDateKey, toDateKey } from '../../domain/time';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { showFlash } from '../../services/flashMessage';
import { useTheme } from '../../theme';
import { IconButton, MenuSheet } from '../ui';

interface SessionMenuProps {
  session: TrainingSession;
  /** Saves any changes, and returns whether the session is saved. */
  ensureSaved: () => boolean;
  onDuplicate: (copy: TrainingSession) => void;
  onDelete: () => void;
}

/** The header's menu for a saved session: duplicate and delete. */
export function SessionMenu({
  session,
  ensureSaved,
  onDuplicate,
  onDelete,
}: SessionMenuProps) {
  const { DateTimePickerModal } = useServices();
  const { create, remove } = useDocumentActions();
  const { formatDate } = useLocale();
  const { isDark } = useTheme();
  const guardEdit = useEditGuard();
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const weekLater = toDateKey(moment(session.date).add(1, 'week').toDate());

  function duplicateSession(date: Date) {
    setIsDatePickerOpen(false);
    const copy = create('session', copySessionToDate(session, toDateKey(date)));
    if (copy) {
      showFlash({ message: `Duplicated to ${formatDate(copy.date)}` });
      onDuplicate(copy);
    }
  }

  return (
    <>
      <IconButton
        label="More actions"
        icon={Ellipsis}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={session.title || 'Session'}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: 'Duplicate to another date',
            icon: CopyPlus,
            onPress: () => guardEdit(() => setIsDatePickerOpen(ensureSaved())),
          },
          {
            label: 'Delete session',
            icon: Trash,
            isDestructive: true,
            onPress: () =>
              guardEdit(() => remove(session, 'Session deleted') && onDelete()),
          },
        ]}
      />
      <DateTimePickerModal
        isOpen={isDatePickerOpen}
        mode="date"
        title="Duplicate to"
        value={parseDateKey(weekLater > today ? weekLater : today)}
        colorScheme={isDark ? 'dark' : 'light'}
        onConfirm={duplicateSession}
        onCancel={() => setIsDatePickerOpen(false)}
      />
    </>
  );
}
