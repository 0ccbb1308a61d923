import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ROOT_DIRECTORY } from '@/dev/servers/paths';

const PLATFORMS = ['ios', 'android'];
const PRODUCTION_ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|__tests__|benchmarks)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Lists the modules that `npm run build -- --source-maps` bundled for `platform`. */
function listBundledSources(platform: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`No ${platform} source map lists the entry point ${PRODUCTION_ENTRY}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}
