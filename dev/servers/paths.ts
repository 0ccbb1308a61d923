import path from 'node:path';

import type { Environment } from './environments';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the ignored directory that holds the logs and stored data of `environment`. */
export function getDataDirectory(environment: Environment): string {
  return path.join(ROOT_DIRECTORY, 'dev/.data', environment.name);
}
