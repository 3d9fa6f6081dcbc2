/** Returns a Map from each key to its items, in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Keeps one item per `id`: the last, at the position of the first. */
export function deduplicateById(items) {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** The `isFirst` and `isLast` props of the RowGroupItem at `index` of `items`. */
export function getGroupEdges(items, index) {
  return { isFirst: index === 0, isLast: index === items.length - 1 };
}
