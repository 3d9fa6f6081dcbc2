import { groupBy } from '../lib/collections';

// Android cannot read an entry above about 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would be stored as a replacement character.
    if (text.codePointAt(end - 1) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function readChunksByName(storage, prefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  const chunks = entries.map(([key, text]) => {
    const [name, index] = key.slice(prefix.length).split('#');
    return { key, name, text, index: Number(index) };
  });
  return groupBy(
    chunks.sort((a, b) => a.index - b.index),
    (chunk) => chunk.name,
  );
}

/**
 * Loads one account's entries from the device. Reads are then synchronous, so that stores have
 * their state in the first render. A value is stored in chunks at `trestle/<account>/<name>#<n>`.
 */
export async function openAccountStorage(storage, accountKey) {
  const prefix = `trestle/${accountKey}/`;
  const chunksByName = await readChunksByName(storage, prefix);
  let isClosed = false;

  async function setItem(name, value) {
    if (isClosed) return;
    const texts = splitIntoChunks(value);
    // Surplus chunks are emptied by the same write, so a kill cannot leave an old tail behind.
    const length = Math.max(texts.length, chunksByName.get(name)?.length ?? 0);
    const chunks = Array.from({ length }, (_, index) => ({
      key: `${prefix}${name}#${index}`,
      text: texts[index] ?? '',
    }));
    chunksByName.set(name, chunks);
    await storage.multiSet(chunks.map(({ key, text }) => [key, text]));
  }

  async function removeItem(name) {
    const chunks = chunksByName.get(name);
    chunksByName.delete(name);
    if (chunks) await storage.multiRemove(chunks.map((chunk) => chunk.key));
  }

  const listNames = () => [...chunksByName.keys()];

  return {
    listNames,
    getItem: (name) =>
      chunksByName
        .get(name)
        ?.map((chunk) => chunk.text)
        .join('') ?? null,
    setItem,
    removeItem,
    removeAllItems: () => Promise.all(listNames().map(removeItem)),
    get isClosed() {
      return isClosed;
    },
    /** Ignores later writes, such as one caused by a response that arrives after sign-out. */
    close() {
      isClosed = true;
    },
  };
}
