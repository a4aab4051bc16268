import type { PDFiumPage } from '@hyzyla/pdfium/browser/base64';
import { useEffect, useEffectEvent, useRef, type UIEvent } from 'react';
import type { PdfDocumentProps } from '../../../app/src/domain/adapters/pdf-document';
import { FILL_STYLE } from './fill-style';
import { loadObjectUrl } from './load-object-url';

async function renderPage(page: PDFiumPage): Promise<HTMLCanvasElement> {
  const { data, width, height } = await page.render({ scale: 1.5, render: 'bitmap' });
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
  const pixels = new ImageData(new Uint8ClampedArray(data), width, height);
  canvas.getContext('2d')?.putImageData(pixels, 0, 0);
  return canvas;
}

async function renderPages(objectUrl: string): Promise<HTMLCanvasElement[]> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium/browser/base64');
  const library = await PDFiumLibrary.init({ disableBase64Warning: true });
  const pdf = await library.loadDocument(
    new Uint8Array(await (await fetch(objectUrl)).arrayBuffer()),
  );
  return Promise.all([...pdf.pages()].map(renderPage));
}

/** Draws every page with PDFium, the engine that react-native-pdf uses on Android. */
export function BrowserPdfDocument({
  fileItemId,
  request,
  backgroundColor,
  onPageChange,
  onError,
}: PdfDocumentProps): React.JSX.Element {
  const elementRef = useRef<HTMLDivElement>(null);
  const loadDocument = useEffectEvent(async () => {
    try {
      const { documents } = window.fakePhone.pdfCache;
      const canvases = await renderPages(await loadObjectUrl(documents, fileItemId, request));
      elementRef.current?.replaceChildren(...canvases);
      onPageChange(1, canvases.length);
    } catch {
      onError();
    }
  });
  useEffect(() => {
    void loadDocument();
  }, [fileItemId]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight, childElementCount: pageCount } = currentTarget;
    const scrolledFraction = scrollTop / (scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledFraction * (pageCount - 1)), pageCount);
  }

  const style = { ...FILL_STYLE, overflow: 'auto', backgroundColor };
  return <div ref={elementRef} onScroll={handleScroll} style={style} />;
}
