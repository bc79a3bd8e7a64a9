// Serves the demo to the test that forked this file, and tells it the address and the screens.
import { startServer } from '../../apps/server/test/support/server';
import { demoScreens } from './screens';

const server = await startServer({ demo: true });
process.once('disconnect', () => server.stop().then(() => process.exit()));
process.send!({ url: server.url, screens: await demoScreens(server) });
