import type { ProgramResult } from '../../runtime/programs';

export interface LaunchRequest {
  program: string;
  programArguments: readonly string[];
  input: Buffer;
  maxOutputBytes?: number;
}

export type LauncherMessage =
  | { type: 'run'; jobId: number; request: LaunchRequest }
  | { type: 'abort'; jobId: number };

export interface LauncherReply {
  jobId: number;
  /** Null if the program could not start or was aborted. */
  result: ProgramResult | null;
}
