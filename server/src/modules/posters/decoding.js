import { Piscina } from 'piscina';
import sharp from 'sharp';
import { createFileError } from '../../lib/uploads.js';
import { MAX_POSTER_PIXEL_COUNT } from './limits.js';

const PDF_RENDER_TIMEOUT_MS = 30_000;
const PDF_WORKER_IDLE_TIMEOUT_MS = 10_000;

// sharp also decodes SVG, GIF, TIFF and WebP, so the format is checked before it sees the bytes.
const FORMAT_SIGNATURES = { jpeg: /^\xff\xd8\xff/, png: /^\x89PNG\r\n/, pdf: /%PDF-/ };
// PDF readers accept other bytes, such as a byte order mark, before the signature.
const HEADER_BYTE_COUNT = 1024;

const pdfWorkerPool = new Piscina({
  filename: new URL('pdfWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: PDF_WORKER_IDLE_TIMEOUT_MS,
});

/** Returns "jpeg", "png" or "pdf" from the content; the file name and media type are not trusted. */
export function detectFormat(bytes) {
  const header = bytes.toString('latin1', 0, HEADER_BYTE_COUNT);
  const format = Object.keys(FORMAT_SIGNATURES).find((name) =>
    FORMAT_SIGNATURES[name].test(header),
  );
  if (!format) throw createFileError('UNSUPPORTED_POSTER_FORMAT', 'file is not a JPEG, PNG or PDF');
  return format;
}

/** Returns a sharp pipeline of the image, or of the first page of a PDF. */
export async function openImage(bytes, format) {
  // The default level, "warning", rejects intact photos from some phone cameras.
  if (format !== 'pdf') {
    return sharp(bytes, { failOn: 'error', limitInputPixels: MAX_POSTER_PIXEL_COUNT });
  }

  const signal = AbortSignal.timeout(PDF_RENDER_TIMEOUT_MS);
  const { data, width, height } = await pdfWorkerPool.run(bytes, { signal });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Converts a failure of sharp or PDFium, which identify the cause only in `message`. */
export function convertDecodingError(error, format) {
  if (/password|security scheme/i.test(error.message)) {
    return createFileError('POSTER_PASSWORD_PROTECTED', 'file is a PDF that requires a password');
  }
  if (/pixel limit/.test(error.message)) {
    const message = `file has more than ${MAX_POSTER_PIXEL_COUNT} pixels`;
    return createFileError('POSTER_TOO_MANY_PIXELS', message);
  }
  return createFileError('POSTER_UNREADABLE', `file is a truncated or damaged ${format}`);
}
