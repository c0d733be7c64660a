import type * as Pdfjs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type UIEvent } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/shared/device/media';

/** Set by a script tag in index.html. */
declare const pdfjsLib: typeof Pdfjs;

const PAGE_WIDTH_PX = 900;

export function PdfView(props: PdfViewProps) {
  const { uri, password, firstPageOnly, style, onPageChange } = props;
  const [pages, setPages] = useState<Pdfjs.PDFPageProxy[]>([]);
  const onLoad = useEffectEvent(props.onLoad);
  const onError = useEffectEvent(props.onError);

  useEffect(() => {
    pdfjsLib.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
    const standardFontDataUrl = '/vendor/standard_fonts/';
    const task = pdfjsLib.getDocument({ url: uri, password, standardFontDataUrl });

    async function show() {
      const pdf = await task.promise;
      const length = firstPageOnly ? 1 : pdf.numPages;
      setPages(await Promise.all(Array.from({ length }, (_, index) => pdf.getPage(index + 1))));
      onLoad(pdf.numPages);
    }

    show().catch((error: Error) => {
      if (!task.destroyed) onError(error.name === 'PasswordException' ? 'password' : 'unreadable');
    });
    return () => void task.destroy();
  }, [uri, password, firstPageOnly]);

  function tellPage({ currentTarget: list }: UIEvent<HTMLElement>) {
    const scrolled = list.scrollTop / (list.scrollHeight - list.clientHeight);
    onPageChange?.(1 + Math.round(scrolled * (pages.length - 1)));
  }

  return (
    <View style={style}>
      <div
        style={{ position: 'absolute', inset: 0, overflowY: firstPageOnly ? 'hidden' : 'auto' }}
        onScroll={tellPage}
      >
        {pages.map((page) => (
          <Page key={page.pageNumber} page={page} />
        ))}
      </div>
    </View>
  );
}

function Page({ page }: { page: Pdfjs.PDFPageProxy }) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const paper = page.getViewport({ scale: 1 });
  const scale = PAGE_WIDTH_PX / paper.width;

  useEffect(() => {
    const canvasContext = canvas.current?.getContext('2d');
    if (!canvasContext) return;
    const drawing = page.render({ canvasContext, viewport: page.getViewport({ scale }) });
    drawing.promise.catch((error: Error) => {
      if (error.name !== 'RenderingCancelledException') throw error;
    });
    return () => drawing.cancel();
  }, [page, scale]);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      width={PAGE_WIDTH_PX}
      height={Math.round(paper.height * scale)}
      style={{ display: 'block', width: '100%', marginBottom: 8 }}
    />
  );
}
