import type { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';

function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

/**
 * JSON values under the keys `<name>:<id>`. One key for each value keeps values
 * below Android's 2 MB read limit and confines corruption to one of them.
 */
export class Collection<Value> {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    name: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.prefix = `${name}:`;
  }

  /** Returns the valid values by id. A corrupt one stays in storage, unread. */
  async readAll(): Promise<Map<string, Value>> {
    const allKeys = await this.storage.getAllKeys();
    const keys = allKeys.filter(key => key.startsWith(this.prefix));
    const values = new Map<string, Value>();
    for (const [key, json] of await this.storage.multiGet(keys)) {
      const { success, data } = this.schema.safeParse(parseJson(json));
      if (success) values.set(key.slice(this.prefix.length), data);
    }
    return values;
  }

  // AsyncStorage rejects an empty list in multiSet and multiRemove.

  async write(values: readonly (readonly [string, Value])[]): Promise<void> {
    if (values.length === 0) return;
    await this.storage.multiSet(
      values.map(([id, value]) => [this.prefix + id, JSON.stringify(value)]),
    );
  }

  async remove(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.storage.multiRemove(ids.map(id => this.prefix + id));
  }
}
