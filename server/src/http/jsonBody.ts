import { isUtf8 } from 'node:buffer';
import express from 'express';
import { refuse } from './refusal';

export const jsonBody = express.json({
  limit: '100kb',
  // Windows scripts send their own code page, which would be stored with its accents lost.
  verify(_req, _res, bytes, charset) {
    if (charset === 'utf-8' && !isUtf8(bytes)) {
      throw refuse('invalid_input', 'The request must be encoded as UTF-8.');
    }
  },
});
