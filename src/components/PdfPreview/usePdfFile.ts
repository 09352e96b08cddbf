import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Printout } from '../../export/page';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

interface PdfResult {
  /** The request that this result answers. */
  request: object;
  /** Undefined when rendering failed. */
  uri?: string;
}

/** Prints `printout` on the region's paper, and again whenever it changes. */
export function usePdfFile({ html, fileName }: Printout) {
  const { pdf } = useServices();
  const { paperSize } = useLocale();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<PdfResult>();
  const request = useMemo(
    () => ({ content: { html, fileName, paperSize }, retryCount }),
    [html, fileName, paperSize, retryCount],
  );

  useEffect(() => {
    let isCurrent = true;
    pdf.createPdf(request.content).then(
      ({ uri }) => isCurrent && setResult({ request, uri }),
      () => isCurrent && setResult({ request }),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, request]);

  const isSettled = result?.request === request;
  return {
    uri: isSettled ? result.uri : undefined,
    hasFailed: isSettled && result.uri === undefined,
    reportFailure: useCallback(() => setResult({ request }), [request]),
    retry: () => setRetryCount(retryCount + 1),
  };
}
