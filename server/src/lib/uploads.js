import { ApiError, BadRequestError } from './errors.js';

// An upper bound on the boundaries and part headers around the file.
const MULTIPART_OVERHEAD_BYTE_COUNT = 64 * 1024;

function createSizeError(maxByteCount) {
  const message = `file exceeds the limit of ${maxByteCount} bytes`;
  return new ApiError(413, 'PAYLOAD_TOO_LARGE', message, { field: 'file', maxByteCount });
}

function convertMultipartError(error, maxByteCount) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return createSizeError(maxByteCount);
  return new BadRequestError('INVALID_UPLOAD', `Body is not a multipart upload: ${error.message}`);
}

/** Returns the bytes of the file in a multipart request. */
export async function readUploadedFile(request, maxByteCount) {
  if (Number(request.headers['content-length']) > maxByteCount + MULTIPART_OVERHEAD_BYTE_COUNT) {
    throw createSizeError(maxByteCount);
  }

  const bytes = await request
    .file({ limits: { fileSize: maxByteCount } })
    .then((part) => part?.toBuffer())
    .catch((error) => {
      throw convertMultipartError(error, maxByteCount);
    });
  if (!bytes) throw new BadRequestError('INVALID_UPLOAD', 'Body has no part "file"');
  return bytes;
}

export function createFileError(code, message, details) {
  return new BadRequestError(code, message, { field: 'file', ...details });
}
