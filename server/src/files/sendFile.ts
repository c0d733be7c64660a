import type { Attachment } from '@pinweek/contract';
import type { Response } from 'express';
import { refuse } from '../http/refusal';

/** Node's default of 64 KB spends most of a download's time going back and forth to the disk. */
const READ_BUFFER_BYTES = 512 * 1024;

type SendError = NodeJS.ErrnoException & { status?: number };

/** Sends the whole file or the range asked for, under its real name. */
export async function sendFile(res: Response, filesDir: string, file: Attachment): Promise<void> {
  // "Timetable 2026/27.pdf" would otherwise be taken for a path, and saved as "27.pdf".
  const name = file.name.replace(/[/\\]/g, '-');
  const options = {
    root: filesDir,
    headers: { 'Content-Type': file.mime, 'Cache-Control': 'no-store' },
    highWaterMark: READ_BUFFER_BYTES,
  };
  const error = await new Promise<SendError | undefined>((resolve) => {
    res.download(file.fileKey, name, options, resolve);
  });

  // Players hang up whenever they have buffered enough.
  const readerLeft = error?.code === 'ECONNABORTED' || res.destroyed;
  if (!error || readerLeft) return;
  if (res.headersSent) throw error;

  res.removeHeader('Content-Type');
  res.removeHeader('Content-Disposition');
  if (error.status === 416) throw refuse('bad_range', 'That range lies outside the file.');
  if (error.syscall)
    throw refuse('unavailable', "This file can't be read just now. Try again.", error);
  throw error;
}
