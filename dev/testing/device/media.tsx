import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PDFDocument } from 'pdf-lib';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { PaperSize, PdfViewProps } from '../../../src/shared/device/media';

/** The password of `samples/locked.pdf`. */
const PDF_PASSWORD = 'physics';

/** Draws nothing, but reads the real file to report its pages, its lock or its damage. */
export function PdfView(props: PdfViewProps) {
  const { uri, password } = props;
  const onLoad = useEffectEvent(props.onLoad);
  const onError = useEffectEvent(props.onError);

  useEffect(() => {
    readPdf(uri).then(
      ({ isLocked, pageCount }) =>
        isLocked && password !== PDF_PASSWORD ? onError('password') : onLoad(pageCount),
      () => onError('unreadable'),
    );
  }, [uri, password]);

  return <View testID="pdf-view" {...props} />;
}

async function readPdf(uri: string) {
  const bytes = new Uint8Array(readFileSync(fileURLToPath(uri)));
  const pdf = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  return { isLocked: pdf.isEncrypted, pageCount: pdf.getPageCount() };
}

/** Node cannot lay HTML out, so this makes a blank page for each picture in it. */
export async function blankPdfOf(html: string, { width, height }: PaperSize) {
  const pdf = await PDFDocument.create();
  html.match(/<img\b/g)?.forEach(() => pdf.addPage([width, height]));
  return { name: 'printed.pdf', bytes: await pdf.save() };
}
