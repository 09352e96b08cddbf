import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text';
import type { Printout } from '../../export/page';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { showFlash } from '../../services/flashMessage';
import { PageSkeleton } from '../skeletons/PageSkeleton';
import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  ScrollContent,
  Text,
} from '../ui';
import { usePdfFile } from './usePdfFile';

const PAPER_LABELS = { a4: 'A4', letter: 'Letter' };

/** Prints `printout`, shows the pages and offers the share sheet. */
export function PdfPane({ printout }: { printout: Printout }) {
  const { PdfView, share } = useServices();
  const { paperSize } = useLocale();
  const { uri, hasFailed, reportFailure, retry } = usePdfFile(printout);
  const [pageCount, setPageCount] = useState<number>();

  async function sharePdf(fileUri: string) {
    try {
      await share.shareFile({ uri: fileUri, mimeType: 'application/pdf' });
    } catch {
      showFlash({
        message: 'The PDF couldn’t be shared. Try again.',
        type: 'danger',
      });
    }
  }

  if (hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          icon={FileX}
          title="The PDF couldn’t be made"
          message="Your plan is safe. If it fails again, check that this device has free storage."
          action={{ label: 'Retry', onPress: retry }}
        />
      </ScrollContent>
    );
  }
  const pagesLabel =
    uri && pageCount ? formatCount(pageCount, 'page') : 'Preparing the pages';
  return (
    <>
      {uri ? (
        <PdfView
          uri={uri}
          onLoad={setPageCount}
          onError={reportFailure}
          style={styles.pages}
        />
      ) : (
        <PageSkeleton />
      )}
      <BottomBar>
        <Column gap="sm">
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {`${pagesLabel} · ${PAPER_LABELS[paperSize]}`}
          </Text>
          <Button
            label="Share or print"
            icon={Share}
            isDisabled={!uri}
            onPress={() => uri && sharePdf(uri)}
          />
        </Column>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
