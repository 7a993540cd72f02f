import { readServerConfig } from './serverConfig';
import { PUBLIC_DIRECTORY } from './storeLayout';
import { createStoreApp, serveRequests } from './storeServer';

async function startServer(): Promise<void> {
  const config = readServerConfig(process.env);
  const { url } = await serveRequests(createStoreApp(PUBLIC_DIRECTORY, config.publicUrl), config);
  console.log(`Pack store: ${url}/catalogue`);
}

startServer().catch((error: Error) => {
  console.error(`The pack store did not start.\n${error.message}`);
  process.exitCode = 1;
});
