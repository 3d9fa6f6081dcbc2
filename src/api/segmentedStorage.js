import { createTaskQueue } from '../lib/taskQueue';

const MIN_SEGMENTED_LENGTH = 10;
const SEGMENT_LENGTH = 100;

const haveSameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

function splitIntoSlices(items) {
  return Array.from({ length: Math.ceil(items.length / SEGMENT_LENGTH) }, (_, index) =>
    items.slice(index * SEGMENT_LENGTH, (index + 1) * SEGMENT_LENGTH),
  );
}

/**
 * Stores one immutable JSON value at `name`. Long arrays are stored apart, in segments, and a write
 * serializes only the segments whose items changed. A segment is never overwritten, so a kill
 * during a write leaves the previous value whole. An array at one of `inlineKeys` is not segmented,
 * so that the long arrays within it are.
 */
export function createSegmentedStorage(accountStorage, name, { inlineKeys = [] } = {}) {
  const runTask = createTaskQueue();
  let storedSegments = [];

  function readValue() {
    function readSegment(segmentName) {
      const items = JSON.parse(accountStorage.getItem(segmentName));
      if (!items) throw new Error(`Segment "${segmentName}" is missing`);
      storedSegments.push({ name: segmentName, items });
      return items;
    }

    return JSON.parse(accountStorage.getItem(name), (key, value) =>
      value?.segmentNames ? value.segmentNames.flatMap(readSegment) : value,
    );
  }

  function resolveSegment(items) {
    const storedSegment = storedSegments.find((segment) => haveSameItems(segment.items, items));
    return storedSegment ?? { name: `${name}/${Math.random().toString(36).slice(2)}`, items };
  }

  function splitValue(rootValue) {
    const segments = [];
    const rootText = JSON.stringify(rootValue, (key, value) => {
      const isLongArray = Array.isArray(value) && value.length >= MIN_SEGMENTED_LENGTH;
      if (!isLongArray || inlineKeys.includes(key)) return value;
      const arraySegments = splitIntoSlices(value).map(resolveSegment);
      segments.push(...arraySegments);
      return { segmentNames: arraySegments.map((segment) => segment.name) };
    });
    return { rootText, segments };
  }

  function retainSegments(segments) {
    storedSegments = segments;
    const retainedNames = new Set(segments.map((segment) => segment.name));
    const unusedNames = accountStorage
      .listNames()
      .filter((storedName) => storedName.startsWith(`${name}/`) && !retainedNames.has(storedName));
    return Promise.all(unusedNames.map(accountStorage.removeItem));
  }

  async function writeValue(value) {
    const { rootText, segments } = splitValue(value);
    await Promise.all(
      segments
        .filter((segment) => !storedSegments.includes(segment))
        .map((segment) => accountStorage.setItem(segment.name, JSON.stringify(segment.items))),
    );
    await accountStorage.setItem(name, rootText);
    // A closed storage may have ignored the writes, so the previous segments must stay.
    if (!accountStorage.isClosed) await retainSegments(segments);
  }

  return {
    readValue,
    writeValue: (value) => runTask(() => writeValue(value)),
    removeValue: () => Promise.all([accountStorage.removeItem(name), retainSegments([])]),
  };
}
