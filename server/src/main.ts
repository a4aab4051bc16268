import { createLogger, exitWithError, stopOnSignal } from '@homestow/runtime';
import { parseConfiguration } from './configuration';
import { startServer } from './server';
import { createProductionAdapters } from './server-adapters';

async function main(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const server = await startServer({
    configuration,
    adapters: createProductionAdapters(),
    logger: createLogger(configuration.logLevel),
  });
  stopOnSignal(server.stop);
}

main().catch(exitWithError);
