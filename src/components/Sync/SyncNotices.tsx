import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useActiveClub, useSetActiveClub } from '../../hooks/useActiveClub';
import { useAuthStatus } from '../../hooks/useAuthStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useDataLayer';
import { showFlash, type Flash } from '../../services/flashMessage';
import { noticesShown, type Notice } from '../../store/slices/notices';

/** Tells the coach what sync did. Render it inside the navigation container. */
export function SyncNotices() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const notices = useAppSelector(state => state.notices);
  const activeClubId = useActiveClub()?.id;
  const setActiveClub = useSetActiveClub();
  // The screens that a notice opens exist only after the first download.
  const isPaused = useAuthStatus() === 'downloading';

  function openSubscription(clubId: string) {
    setActiveClub(clubId);
    navigation.navigate('Subscription');
  }

  function createFlash(notice: Notice): Flash {
    switch (notice.kind) {
      case 'subscriptionExpired':
        return {
          message:
            'Another of your clubs has expired. Its changes are waiting.',
          action: {
            label: 'View',
            onPress: () => openSubscription(notice.clubId),
          },
        };
      case 'clubDropped':
        return {
          message: `You no longer have access to ${notice.clubName ?? 'one of your clubs'}. It was removed from this device.`,
        };
      case 'conflictCopyCreated':
        return {
          message: 'Two edits crossed. Both versions are kept.',
          action: {
            label: 'Review',
            onPress: () =>
              navigation.navigate('ConflictReview', {
                documentType: notice.documentType,
                conflictCopyId: notice.copyId,
              }),
          },
        };
      case 'mutationRejected':
        return {
          type: 'danger',
          message: 'A change was refused. It is still on this device.',
          action: {
            label: 'View',
            onPress: () => navigation.navigate('SyncStatus'),
          },
        };
      case 'recordUnreadable':
        return {
          type: 'danger',
          message: 'An unsent change on this device was damaged and is lost.',
        };
      case 'supportMessageRejected':
        return {
          type: 'danger',
          message: 'Your message to support wasn’t accepted.',
        };
      case 'signInExpired':
        return { message: 'Please sign in again. Your changes are safe.' };
    }
  }

  const showNotice = useEffectEvent((notice: Notice) => {
    if (
      notice.kind === 'subscriptionExpired' &&
      notice.clubId === activeClubId
    ) {
      navigation.navigate('Subscription');
    } else {
      showFlash({ type: 'info', ...createFlash(notice) });
    }
  });

  useEffect(() => {
    if (notices.length > 0 && !isPaused) {
      dispatch(noticesShown(notices.length));
      notices.forEach(notice => showNotice(notice));
    }
  }, [dispatch, notices, isPaused]);

  return null;
}
