import { device } from '../../../shared/device';
import { attachScan } from '../../../shared/drafts';
import { t } from '../../../shared/i18n';
import { formatDay } from '../../../shared/utils/dates';
import { scanPages, type ScanPage } from '../../../store/scan';
import { PRINT_LIMITS } from '../imaging/drawPage';
import { jpegUri } from '../scan/jpegUri';
import { clearScan } from '../scan/pages';
import { preparePage, renderPhoto } from '../scan/processing';
import { layOut, type Sheet } from './layOut';

async function drawSheet(page: ScanPage): Promise<Sheet> {
  const { photo, edits } = await preparePage(page);
  const { jpeg, width, height } = await renderPhoto(photo, edits, PRINT_LIMITS);
  return { uri: jpegUri(jpeg), width, height };
}

/** Turns the scan into the draft's attachment. The pages go only once the PDF is safe in the draft. */
export async function makePdf(
  signal: AbortSignal,
  onProgress: (pagesDrawn: number) => void,
): Promise<'attached' | 'cancelled'> {
  const sheets: Sheet[] = [];
  for (const page of scanPages()) {
    sheets.push(await drawSheet(page));
    if (signal.aborted) return 'cancelled';
    onProgress(sheets.length);
  }

  const { html, paper } = layOut(sheets);
  const uri = await device().printer.toPdf(html, paper);
  if (signal.aborted) {
    await device().files.discardTemporary(uri);
    return 'cancelled';
  }

  const day = formatDay(new Date().toISOString());
  await attachScan({ uri, name: t('scanner.pdf.name', { day }) });
  await clearScan();
  return 'attached';
}
