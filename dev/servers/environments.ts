/** Addresses of the local servers. Free of I/O, so that scripts, tests and the app can import it. */

export const LOOPBACK_HOST = '127.0.0.1';

function createEnvironment(name: string, basePort: number) {
  return {
    name,
    projectId: `demo-trailmark-${name}`,
    ports: {
      auth: basePort + 1,
      firestore: basePort + 2,
      firestoreWebsocket: basePort + 3,
      functions: basePort + 4,
      hub: basePort + 5,
      logging: basePort + 6,
      eventarc: basePort + 7,
      tasks: basePort + 8,
      smtp: basePort + 9,
      inbox: basePort + 10,
    },
  };
}

export type Environment = ReturnType<typeof createEnvironment>;

export const DEV_ENVIRONMENT = createEnvironment('dev', 9400);
export const TEST_ENVIRONMENT = createEnvironment('test', 9500);
export const BENCH_ENVIRONMENT = createEnvironment('bench', 9600);
/** Separate, because the Firestore emulator never drops a browser's listeners and so slows down. */
export const SCREENSHOT_ENVIRONMENT = createEnvironment('screenshots', 9700);

export const PANEL_PORT = 9411;
export const PREVIEW_PORT = 8081;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
