import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import { ActivityIndicator } from 'react-native';
import type { Club } from '../../domain/documents/types';
import { useClubExport } from '../../hooks/useClubExport';
import { useTheme } from '../../theme';
import { Icon, ListRow } from '../ui';

/** An admin's export of the club's data, as a row of a `ListCard`. */
export function ExportRow({ club }: { club: Club }) {
  const { colors } = useTheme();
  const { status, startExport, downloadExport } = useClubExport(club.id);
  switch (status) {
    case 'pending':
      return (
        <ListRow
          icon={FileDown}
          title="Export club data"
          subtitle="Preparing the file…"
          trailing={
            <ActivityIndicator aria-label="Preparing" color={colors.text} />
          }
        />
      );
    case 'ready':
      return (
        <ListRow
          icon={FileDown}
          title="Download the export"
          subtitle="The file is ready. It opens in your browser."
          trailing={<Icon icon={Download} color="success" />}
          onPress={downloadExport}
        />
      );
    default:
      return (
        <ListRow
          icon={FileDown}
          title="Export club data"
          subtitle={
            status === 'failed'
              ? 'The export didn’t finish. Tap to try again.'
              : `Everything in ${club.name}, as one JSON file`
          }
          onPress={startExport}
        />
      );
  }
}
