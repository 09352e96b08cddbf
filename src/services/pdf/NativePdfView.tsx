import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './types';

const FIT_WIDTH = 0;

export function NativePdfView({ uri, style, onLoad, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onError={onError}
    />
  );
}
