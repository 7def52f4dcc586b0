import { startModelServer, type ModelServer } from './startModelServer';

/** Runs a model server for the suite and resets it before each test. Returns its getter. */
export function setUpModelServer(): () => ModelServer {
  let server: ModelServer;
  beforeAll(async () => {
    server = await startModelServer();
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return () => server;
}
