import { parseArgs } from 'node:util';
import { listLocalUrls } from '../../server/src/network/local-addresses';
import { startDemoEvents } from '../demo/demo-events';
import { DEMO_FAMILY } from '../demo/demo-family';
import { seedDemoData } from '../demo/seed-demo-data';
import { startDevServer, type DevServer } from './dev-server';

/** Starts the dev server as `--lan` and `--no-seed` select, and prints how to reach it. */
export async function startFromCommandLine(): Promise<DevServer> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'no-seed': { type: 'boolean' } },
  });
  const isSeeded = !flags['no-seed'];
  const server = await startDevServer({
    HOMESTOW_DATA_DIRECTORY: isSeeded ? '.dev-data/demo' : '.dev-data/unseeded',
    ...(flags.lan && { HOMESTOW_HOST: '0.0.0.0' }),
    ...process.env,
  });
  if (isSeeded) {
    await seedDemoData(server);
    startDemoEvents(server);
  }

  console.log(`Drive:        ${listLocalUrls(server.address).join(', ')}`);
  console.log(`Device code:  ${server.deviceCode}`);
  if (isSeeded) {
    console.log(`Owner:        ${DEMO_FAMILY.ownerUsername}`);
    console.log(`Members:      ${DEMO_FAMILY.memberUsernames.join(', ')}`);
    console.log(`Password:     ${DEMO_FAMILY.password}`);
  }
  console.log(`Captcha:      ${server.adapters.captchaTextSource.answer}`);
  return server;
}
