import { createHash } from 'node:crypto';

/** Returns a function that picks an item of a list. Equal seeds give equal picks. */
export function createRandomPicker(seed) {
  let drawCount = 0;
  return (items) => {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}/${drawCount}`).digest();
    return items[digest.readUInt32BE() % items.length];
  };
}
