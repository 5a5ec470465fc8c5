import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError, FieldError } from './errors.ts';

/** Reads a multipart request: returns its `file` part and leaves the other fields in `request.body`. */
export async function readUpload(request: Request, response: Response, maxUploadBytes: number): Promise<Buffer> {
  const limits = { fileSize: maxUploadBytes, files: 1, fields: 10 };
  const parseMultipart = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('PAYLOAD_TOO_LARGE', `file exceeds maxUploadBytes=${maxUploadBytes}`);
    }
    throw new FieldError('file', 'invalid', `Malformed multipart body: ${String(error)}`);
  }
  if (!request.file) throw new FieldError('file', 'required', 'The multipart body has no file part');
  return request.file.buffer;
}
