import { PDFiumLibrary } from '@hyzyla/pdfium';
import { FULL_SIZE_PX } from './limits.js';

const library = await PDFiumLibrary.init();

/** Runs in a worker thread. Returns RGBA pixels as `{ data, width, height }`. */
export default async function renderFirstPage(bytes) {
  const document = await library.loadDocument(bytes);
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = FULL_SIZE_PX / Math.max(originalWidth, originalHeight);
    return await page.render({
      render: 'bitmap',
      width: Math.round(originalWidth * scale),
      height: Math.round(originalHeight * scale),
    });
  } finally {
    document.destroy();
  }
}
