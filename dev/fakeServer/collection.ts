import { FakeHttpError } from './handler';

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

  /** Answers 404 when there is no such item. */
  requireItem(key = ''): Item {
    const item = this.get(key);
    if (item === undefined) {
      throw new FakeHttpError(404, { code: 'NOT_FOUND', message: 'This record does not exist.' });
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
