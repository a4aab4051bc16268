import { parseConfiguration } from './configuration';
import { createLogger } from './logger';
import { exitWithError, stopOnSignal } from './process-lifecycle';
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
