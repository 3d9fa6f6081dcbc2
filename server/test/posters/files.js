import sharp from 'sharp';

export function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

/** A landscape sensor image whose EXIF data says to show it as portrait, and where it was taken. */
export function createRotatedPhoto() {
  return createImage(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 31/1 40/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function createTruncatedImage(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const bytes = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

function createPageObjects(contentsNumber, color) {
  const content = `${color} rg 0 0 612 792 re f`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents ${contentsNumber} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** A letter-size PDF with a red first page and a blue second page. */
export function createPdf({ hasPassword = false } = {}) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R 5 0 R] /Count 2 >>',
    ...createPageObjects(4, '1 0 0'),
    ...createPageObjects(6, '0 0 1'),
    `<< /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  const encryption = hasPassword ? '/Encrypt 7 0 R /ID [<01> <01>]' : '';
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R ${encryption} >>\n%%EOF\n`);
}
