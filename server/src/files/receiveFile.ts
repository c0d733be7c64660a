import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fileNameSchema, fileRefusals, MAX_ATTACHMENT_BYTES } from '@pinweek/contract';
import busboy from 'busboy';
import { Refusal, refuse } from '../http/refusal';

/** Room for the name and the form's own headers. */
const FORM_BYTES = 16 * 1024;
const MAX_BODY_BYTES = MAX_ATTACHMENT_BYTES.video + FORM_BYTES;
/** Lets the network run on while the disk writes. */
const WRITE_BUFFER_BYTES = 256 * 1024;
/** Time for the refusal to arrive before the connection is cut. */
const HANG_UP_DELAY_MS = 2000;

const noWholeFile = () =>
  refuse('invalid_input', 'Send one whole file, as the "file" part of a multipart form.');

/** Leaves the connection open when it stops early, so that the sender still gets the refusal. */
async function* limitedBody(req: IncomingMessage): AsyncGenerator<Buffer> {
  const declaredBytes = Number(req.headers['content-length'] ?? 0);
  let receivedBytes = 0;
  for await (const chunk of req.iterator({ destroyOnReturn: false })) {
    receivedBytes += chunk.length;
    if (Math.max(declaredBytes, receivedBytes) > MAX_BODY_BYTES) {
      // A sender that reads no reply until it has sent everything would otherwise wait and wait.
      setTimeout(() => req.socket.destroy(), HANG_UP_DELAY_MS).unref();
      throw refuse('too_large', fileRefusals.tooLargeForAnyKind);
    }
    yield chunk;
  }
}

/** Phones read the reply only once they have sent everything, so the rest has to run out. */
function discardRest(req: IncomingMessage) {
  const rest = Readable.from(limitedBody(req));
  rest.on('error', () => req.destroy()).resume();
}

async function readForm(req: IncomingMessage, path: string) {
  const limits = { files: 1, fields: 10, fieldSize: FORM_BYTES };
  const parser = busboy({
    headers: req.headers,
    defParamCharset: 'utf8',
    fileHwm: WRITE_BUFFER_BYTES,
    limits,
  });
  const form = { name: '', filename: '', hasFile: false };
  const giveUp = (error: Error) => parser.destroy(error);
  let saving = Promise.resolve();

  parser.on('field', (field, value) => {
    if (field === 'name') form.name = value;
  });
  parser.on('file', (field, bytes, { filename = '' }) => {
    // Browsers and curl write a quotation mark in a filename this way.
    form.filename = filename.replaceAll('%22', '"');
    form.hasFile = field === 'file';
    saving = writeFile(path, bytes.on('error', giveUp));
    saving.catch(giveUp);
  });
  parser.on('filesLimit', () => (form.hasFile = false));

  try {
    await pipeline(limitedBody(req), parser);
  } finally {
    await saving;
  }
  return form;
}

/** Streams the request's file to `path`, and resolves to the name that it came under, if any. */
export async function receiveFile(req: IncomingMessage, path: string): Promise<string> {
  const form = await readForm(req, path).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof Refusal) throw error;
    discardRest(req);
    const isDiskFault = error.syscall !== undefined;
    throw isDiskFault ? error : noWholeFile();
  });
  if (!form.hasFile) throw noWholeFile();
  return fileNameSchema.parse(form.name) || fileNameSchema.parse(form.filename);
}
