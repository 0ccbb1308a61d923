import { runScript } from '@/dev/servers/script';
import { startTestServers } from '@/dev/servers/test-servers';

runScript(async (context) => {
  const servers = await startTestServers(context);
  console.log('The test servers are ready for "npm test" and "npx jest". Ctrl-C stops them.');
  return servers.failure;
});
