import { buildServer } from '../../scripts/buildServer';

/** Workers and whole-server tests run the build, as production does. */
export function setup(): Promise<void> {
  return buildServer();
}
