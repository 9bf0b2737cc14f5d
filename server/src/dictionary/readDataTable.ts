import { readFile } from 'node:fs/promises';
import type { z } from 'zod';
import { resolveDataPath } from '../paths';

/** Reads the rows under the header of server/data/dictionary/`tableName`.tsv. */
export async function readDataTable<Row>(
  tableName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const filePath = resolveDataPath(`dictionary/${tableName}.tsv`);
  const text = await readFile(filePath, 'utf8');
  const [, ...rows] = text.trim().split(/\r?\n/);
  return rows.map(row => rowSchema.parse(row.split('\t')));
}
