import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import type {PdfViewProps} from './PdfView';

/** Draws the pages itself, because phone browsers show no PDF inside a page. */
export function PdfView({bytes, label, onError}: PdfViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const report = useEffectEvent(onError);

  useEffect(() => {
    const shown = new AbortController();
    const element = container.current!;
    const fail = (error: unknown): void => {
      if (!shown.signal.aborted) report(error);
    };
    import('./pdfPages.web')
      .then(({showPages}) => showPages(element, bytes, shown.signal, fail))
      .catch(fail);
    return () => {
      shown.abort();
      element.replaceChildren();
    };
  }, [bytes]);

  return (
    <div
      ref={container}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={pages}
    />
  );
}

const pages: CSSProperties = {flex: '1 1 0', overflow: 'auto', padding: 12};
