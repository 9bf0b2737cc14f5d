import { z } from 'zod';
import { Collection } from './Collection';
import type { KeyValueStorage } from './KeyValueStorage';

/** Raise this together with a migration in `ensureSchemaVersion`. */
const SCHEMA_VERSION = 1;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(
      `stored schema version ${storedVersion} exceeds SCHEMA_VERSION (${SCHEMA_VERSION})`,
    );
  }
}

/** Stamps new storage, and refuses storage that a later release has written. */
export async function ensureSchemaVersion(
  storage: KeyValueStorage,
): Promise<void> {
  const schema = new Collection(storage, 'schema', z.number());
  const storedVersion = (await schema.readAll()).get('version');
  if (storedVersion === undefined) {
    await schema.write([['version', SCHEMA_VERSION]]);
  } else if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
}
