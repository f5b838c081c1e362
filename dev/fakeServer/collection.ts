import { FakeNotFoundError } from './handler';

const collections: { clear(): void }[] = [];

/** An in-memory table. Resetting the fake server empties it. */
export class Collection<Item> extends Map<string, Item> {
  constructor() {
    super();
    collections.push(this);
  }

  listItems(): Item[] {
    return [...this.values()];
  }

  requireItem(key = ''): Item {
    const item = this.get(key);
    if (item === undefined) {
      throw new FakeNotFoundError();
    }
    return item;
  }

  saveItem(key: string, item: Item): Item {
    this.set(key, item);
    return item;
  }
}

export function clearCollections(): void {
  collections.forEach((collection) => collection.clear());
}
