// Serves the app to a debug build. It replaces `react-native start`, which downloads a debugger
// shell and asks GitHub for the latest release at every start, and has no option against either.
import { join } from 'node:path';

import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { loadConfig, runServer } from 'metro';

const serverBaseUrl = process.argv[2];
const { hostname: host, port } = new URL(serverBaseUrl);

const config = await loadConfig({ cwd: join(import.meta.dirname, '../../apps/mobile'), port });
// Each of `watchFolders` would be served as static files, the development data included.
const deviceEndpoints = createDevServerMiddleware({ host, port, watchFolders: [] });
const debuggerEndpoints = createDevMiddleware({
  serverBaseUrl,
  unstable_experiments: { enableStandaloneFuseboxShell: false },
});

await runServer(config, {
  host,
  unstable_extraMiddleware: [deviceEndpoints.middleware, debuggerEndpoints.middleware],
  websocketEndpoints: {
    ...deviceEndpoints.websocketEndpoints,
    ...debuggerEndpoints.websocketEndpoints,
  },
});
console.log(`Metro is listening on ${serverBaseUrl}`);
