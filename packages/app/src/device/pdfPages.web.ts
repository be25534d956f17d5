import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

// Sharp enough for small print when the user zooms in.
const SCALE = 2.5;

function blankSheet(page: PDFPageProxy): HTMLCanvasElement {
  const {width, height} = page.getViewport({scale: 1});
  const canvas = document.createElement('canvas');
  Object.assign(canvas.style, {
    display: 'block',
    width: '100%',
    maxWidth: '840px',
    aspectRatio: `${width} / ${height}`,
    margin: '0 auto 12px',
    background: 'white',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.2)',
  });
  return canvas;
}

/** Only pages near the visible part hold pixels, so a long document needs no more memory than a short one. */
export async function showPages(
  container: HTMLElement,
  bytes: Uint8Array,
  signal: AbortSignal,
  onError: (error: unknown) => void,
): Promise<void> {
  signal.throwIfAborted();
  // The worker takes over the buffer that it is given, so it gets a copy.
  const loading = getDocument({data: bytes.slice(), isEvalSupported: false});
  signal.addEventListener('abort', () => loading.destroy());
  const pdf = await loading.promise;

  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    signal.throwIfAborted();
    const canvas = container.appendChild(blankSheet(page));
    const paint = async (isNear: boolean): Promise<void> => {
      const viewport = page.getViewport({scale: SCALE});
      canvas.width = isNear ? viewport.width : 0;
      canvas.height = isNear ? viewport.height : 0;
      if (isNear) await page.render({canvas, viewport}).promise;
    };
    let painted = Promise.resolve();
    const observer = new IntersectionObserver(
      entries => {
        painted = painted
          .then(() => paint(entries.at(-1)!.isIntersecting))
          .catch(onError);
      },
      {root: container, rootMargin: '100%'},
    );
    observer.observe(canvas);
    signal.addEventListener('abort', () => observer.disconnect());
  }
}
