import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Collection } from './Collection';

/** A small collection that is held in memory and written through. */
export class PersistentMap<Value> {
  private constructor(
    readonly store: StoreApi<ReadonlyMap<string, Value>>,
    private readonly collection: Collection<Value>,
  ) {}

  static async open<Value>(
    collection: Collection<Value>,
  ): Promise<PersistentMap<Value>> {
    const values: ReadonlyMap<string, Value> = await collection.readAll();
    return new PersistentMap(
      createStore(() => values),
      collection,
    );
  }

  get(id: string): Value | undefined {
    return this.store.getState().get(id);
  }

  async set(id: string, value: Value): Promise<void> {
    await this.collection.write([[id, value]]);
    this.store.setState(values => new Map(values).set(id, value), true);
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.collection.remove(ids);
    this.store.setState(
      values => new Map([...values].filter(([id]) => !ids.includes(id))),
      true,
    );
  }
}
