/** Where every source meets: copy in, find the kind, compress, check the limit, name. */
import { MAX_LENGTH, tidyLine, wholeSeconds } from '@pinweek/contract';
import { t } from '../../../shared/i18n';
import type { LocalFile } from '../../../shared/offline/queue';
import { formatDay } from '../../../shared/utils/dates';
import { extensionOf } from '../../../shared/utils/fileName';
import type { PickedFile } from '../../../store/drafts';
import type { JobContext } from '../attaching/jobs';
import { copyIn } from './copyIn';
import { checkLimit, inspect, type InspectedFile } from './inspect';
import { shrinkImage } from './shrinkImage';
import { shrinkVideo } from './shrinkVideo';

/** A file keeps its name. Only a change of format changes the extension. */
function nameFor(given: string | null, original: InspectedFile, ready: InspectedFile): string {
  const name = tidyLine(given ?? '');
  const trueEnding = `.${ready.extension}`;
  if (!name) {
    const day = formatDay(new Date().toISOString());
    return t(`compose.attachment.madeUpName.${ready.kind}`, { day }) + trueEnding;
  }

  const stem = name.slice(0, name.length - extensionOf(name).length);
  const ending = ready.mime === original.mime ? extensionOf(name) : trueEnding;
  return [...stem].slice(0, MAX_LENGTH.fileName - ending.length).join('') + ending;
}

async function shrink(original: InspectedFile, picked: PickedFile, context: JobContext) {
  if (original.kind === 'image') return shrinkImage(original, context.folder);
  if (!picked.isFromCamera) checkLimit(original);
  return original.kind === 'video' ? shrinkVideo(original, context) : original;
}

/** Leaves the picked file alone. A refusal is in the words that the server would use. */
export async function prepareFile(picked: PickedFile, context: JobContext): Promise<LocalFile> {
  const copyPath = `${context.folder}/original`;
  await copyIn(picked, copyPath);
  const original = await inspect(copyPath);
  const ready = await shrink(original, picked, context);
  checkLimit(ready);

  const { path, kind, mime, sizeBytes, seconds } = ready;
  const name = nameFor(picked.name, original, ready);
  return { path, name, kind, mime, sizeBytes, durationSec: wholeSeconds(seconds) };
}
