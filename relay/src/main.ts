import {
  AcmeCertificateIssuer,
  createLogger,
  exitWithError,
  stopOnSignal,
} from '@homestow/runtime';
import { parseRelayConfiguration } from './configuration';
import { startRelay } from './relay';
import { RELAY_LIMITS } from './relay-context';

async function main(): Promise<void> {
  const configuration = parseRelayConfiguration(process.env);
  const relay = await startRelay(
    { configuration, limits: RELAY_LIMITS, logger: createLogger(configuration.logLevel) },
    new AcmeCertificateIssuer(),
  );
  stopOnSignal(relay.stop);
}

main().catch(exitWithError);
