import type { Attachment } from '@pinweek/contract';
import type { Request, Response } from 'express';
import { refuse } from '../http/refusal';
import { createRecentFiles, LARGEST_FILE_IN_MEMORY } from './recentFiles';

/** Twice Node's default. A larger one is quicker still, but each slow phone holds two of them. */
const READ_BUFFER_BYTES = 128 * 1024;

type SendError = NodeJS.ErrnoException & { status?: number };

function refusalFor(error: SendError) {
  if (error.status === 416) return refuse('bad_range', 'That range lies outside the file.');
  if (!error.syscall) return error;
  return refuse('unavailable', "This file can't be read just now. Try again.", error);
}

/** The sender answers with the whole file or the range asked for, under its real name. */
export function createFileSender(filesDir: string) {
  const recentFiles = createRecentFiles(filesDir);

  async function fromMemory(res: Response, fileKey: string) {
    res.send(await recentFiles.read(fileKey));
  }

  async function fromDisk(res: Response, fileKey: string) {
    const options = { root: filesDir, highWaterMark: READ_BUFFER_BYTES };
    const error = await new Promise<SendError | undefined>((resolve) => {
      res.sendFile(fileKey, options, resolve);
    });
    // Players hang up whenever they have buffered enough.
    const readerLeft = error?.code === 'ECONNABORTED' || res.destroyed;
    if (error && !readerLeft) throw error;
  }

  return async function sendFile(req: Request, res: Response, file: Attachment): Promise<void> {
    // "Timetable 2026/27.pdf" would otherwise be taken for a path, and saved as "27.pdf".
    res.attachment(file.name.replace(/[/\\]/g, '-'));
    res.set({ 'Content-Type': file.mime, 'Accept-Ranges': 'bytes' });

    const isSmallAndWhole = file.sizeBytes <= LARGEST_FILE_IN_MEMORY && !req.headers.range;
    const send = isSmallAndWhole ? fromMemory : fromDisk;
    await send(res, file.fileKey).catch((error: SendError) => {
      if (res.headersSent) throw error;
      res.removeHeader('Content-Type');
      res.removeHeader('Content-Disposition');
      throw refusalFor(error);
    });
  };
}
