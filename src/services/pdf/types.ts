import type { StyleProp, ViewStyle } from 'react-native';

export type PaperSize = 'a4' | 'letter';

export interface PdfRequest {
  /**
   * A complete document. It can load nothing, so images are data URIs, and it
   * sets no `@page` rule: the service applies the paper size and the margin.
   */
  html: string;
  /** A valid file name, without an extension. */
  fileName: string;
  paperSize: PaperSize;
}

export interface PdfFile {
  uri: string;
}

export interface PdfService {
  /** Rejects when rendering fails or times out. Calls run one at a time. */
  createPdf(request: PdfRequest): Promise<PdfFile>;
}

export interface PdfViewProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: (pageCount: number) => void;
  onError?: (error: unknown) => void;
}
