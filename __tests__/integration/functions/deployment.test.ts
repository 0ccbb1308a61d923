import { isBuiltin } from 'node:module';

import { build } from 'esbuild';

import { ROOT_DIRECTORY } from '@/dev/servers/paths';
import functionsPackage from '@/functions/package.json';

// The emulator also finds the app's packages, but a deployment installs only these dependencies.
test('the bundle imports exactly the packages that functions/package.json lists', async () => {
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['functions/src/index.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });

  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  expect(new Set(packageNames)).toEqual(new Set(Object.keys(functionsPackage.dependencies)));
});
