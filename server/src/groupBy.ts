/** As Map.groupBy, which Node 20 lacks. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** The groups without their keys, in the order of their first items. */
export function listGroups<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  return [...groupBy(items, getKey).values()];
}
