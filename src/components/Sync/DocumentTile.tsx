import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import type { ClubDocument, DocumentType } from '../../domain/documents/types';
import { useAppSelector } from '../../hooks/useDataLayer';
import { selectDocumentOfType } from '../../store/selectors/documents';
import { radii, useTheme, type Tone } from '../../theme';
import { BoardThumbnail } from '../Board/BoardThumbnail';
import type { IconComponent } from '../ui';

const SIZE = 48;

const TYPE_STYLES: Record<DocumentType, { icon: IconComponent; tone: Tone }> = {
  exercise: { icon: LayoutGrid, tone: 'green' },
  session: { icon: ClipboardList, tone: 'green' },
  matchSetup: { icon: Trophy, tone: 'pink' },
  event: { icon: CalendarDays, tone: 'purple' },
  note: { icon: StickyNote, tone: 'yellow' },
  team: { icon: Users, tone: 'blue' },
};

/** An exercise's own drawing, also when it is deleted, or the icon of the type. */
export function DocumentTile({
  id,
  documentType,
}: Pick<ClubDocument, 'id' | 'documentType'>) {
  const { icon: Glyph, tone } = TYPE_STYLES[documentType];
  const { background, text } = useTheme().tones[tone];
  const exerciseId = documentType === 'exercise' ? id : undefined;
  const exercise = useAppSelector((state, persistence) =>
    selectDocumentOfType(state, persistence, 'exercise', exerciseId),
  );

  return exercise ? (
    <BoardThumbnail
      board={exercise}
      width={SIZE}
      height={SIZE}
      style={styles.tile}
    />
  ) : (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Glyph size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
