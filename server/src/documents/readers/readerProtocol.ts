import { buffer } from 'node:stream/consumers';
import type { ErrorCode } from '@tolka/contract';
import { resolveWorkerPath } from '../../paths';
import { ServiceError } from '../../ServiceError';
import { formatParagraphs } from '../formatParagraphs';
import type { RunParser } from '../processes/ParserRunner';

// A reader worker is a process that takes one file on stdin, writes one
// ReaderResult as JSON to stdout and exits.

type ReaderResult =
  { paragraphs: string[] } | { code: ErrorCode; message: string };

/** The worker's side. Any error but a `ServiceError` ends it with exit code 1. */
export async function serveReader(
  readParagraphs: (file: Buffer) => Promise<Iterable<string>>,
): Promise<void> {
  let result: ReaderResult;
  try {
    const file = await buffer(process.stdin);
    result = { paragraphs: formatParagraphs(await readParagraphs(file)) };
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    result = { code: error.code, message: error.message };
  }
  process.stdout.write(JSON.stringify(result));
}

/** The server's side. */
export async function runReaderWorker(
  format: 'doc' | 'docx' | 'txt',
  runParser: RunParser,
): Promise<string[]> {
  const { exitCode, stdout } = await runParser([
    process.execPath,
    resolveWorkerPath(format),
  ]);
  if (exitCode !== 0) {
    const message = `${format} reader failed (exit code ${exitCode})`;
    throw new ServiceError('unreadable_file', message);
  }
  const result: ReaderResult = JSON.parse(stdout.toString());
  if ('code' in result) throw new ServiceError(result.code, result.message);
  return result.paragraphs;
}
