import { spawnProcess } from '@/dev/servers/child-process';
import { ROOT_DIRECTORY } from '@/dev/servers/paths';
import { runScript } from '@/dev/servers/script';
import { ensureTestServers } from '@/dev/servers/test-servers';

runScript(async (context) => {
  await ensureTestServers(context);
  const args = [require.resolve('jest/bin/jest'), ...process.argv.slice(2)];
  const options = { cwd: ROOT_DIRECTORY, stdio: 'inherit' } as const;
  return spawnProcess(context, process.execPath, args, options).exit;
});
