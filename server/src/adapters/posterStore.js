import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores each poster as one JPEG file per size under `mediaDirectory`. */
export function createPosterStore(mediaDirectory) {
  const getDirectory = (posterId) => path.join(mediaDirectory, 'posters', posterId);
  const getFilePath = (posterId, size) => path.join(getDirectory(posterId), `${size}.jpg`);

  return {
    async writeImage(posterId, size, image) {
      await mkdir(getDirectory(posterId), { recursive: true });
      await writeFile(getFilePath(posterId, size), image, { flush: true });
    },
    readImage: (posterId, size) => readFile(getFilePath(posterId, size)),
    deleteImages: (posterId) => rm(getDirectory(posterId), { recursive: true, force: true }),
  };
}
