import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { buildLineUpPoster } from '../../domain/matchDay/lineUpDrawing';
import { getMatchTitle } from '../../domain/matchDay/matchDayEdits';
import type { Drawing } from '../../domain/shapes/types';
import { createFileName } from '../../export/fileName';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useShareLink } from '../../hooks/useShareLink';
import { ShareImageSheet } from '../Board/ShareImageSheet';
import { IconButton, MenuSheet } from '../ui';
import type { LineUp } from './useLineUp';

interface MatchActionsProps {
  lineUp: LineUp;
  subtitle: string;
  onEditDetails: () => void;
  onDelete: () => void;
}

/** The header's buttons and their sheets. */
export function MatchActions({
  lineUp,
  subtitle,
  onEditDetails,
  onDelete,
}: MatchActionsProps) {
  const { matchDay, squad, fill, copy } = lineUp;
  const navigation = useNavigation();
  const { isViewer } = useClubAccess();
  const guardEdit = useEditGuard();
  const shareLink = useShareLink();
  const [openMenu, setOpenMenu] = useState<'share' | 'more'>();
  const [poster, setPoster] = useState<Drawing>();
  const closeMenu = () => setOpenMenu(undefined);
  const title = getMatchTitle(matchDay);
  const posterSubtitle = [subtitle, matchDay.formationName]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <IconButton
        label="Export team sheet"
        icon={FileText}
        onPress={() =>
          navigation.navigate('PdfPreview', {
            documentType: 'matchSetup',
            documentId: matchDay.id,
          })
        }
      />
      <IconButton
        label="Share"
        icon={ShareIcon}
        onPress={() => setOpenMenu('share')}
      />
      {!isViewer && (
        <IconButton
          label="More"
          icon={Ellipsis}
          onPress={() => setOpenMenu('more')}
        />
      )}
      <MenuSheet
        title="Share"
        isOpen={openMenu === 'share'}
        onClose={closeMenu}
        items={[
          {
            label: 'Line-up as an image',
            description: 'For players and parents',
            icon: ImageIcon,
            onPress: () =>
              setPoster(buildLineUpPoster(matchDay, squad, posterSubtitle)),
          },
          {
            label: 'Link for staff',
            description: 'Opens this match day in the app',
            icon: Link,
            onPress: () => shareLink(matchDay, title),
          },
        ]}
      />
      <MenuSheet
        title="Match day"
        isOpen={openMenu === 'more'}
        onClose={closeMenu}
        items={[
          { label: 'Edit details', icon: Pencil, onPress: onEditDetails },
          {
            label: 'Move players and draw',
            icon: Move,
            onPress: () =>
              guardEdit(() =>
                navigation.navigate('FormationEditor', {
                  matchSetupId: matchDay.id,
                }),
              ),
          },
          fill && { label: 'Fill from the team', icon: Users, onPress: fill },
          copy && {
            label: 'Copy the previous line-up',
            icon: Copy,
            onPress: copy,
          },
          {
            label: 'Delete match day',
            icon: Trash,
            isDestructive: true,
            onPress: () => guardEdit(onDelete),
          },
        ]}
      />
      <ShareImageSheet
        drawing={poster}
        fileName={createFileName(title, matchDay.date)}
        onClose={() => setPoster(undefined)}
      />
    </>
  );
}
