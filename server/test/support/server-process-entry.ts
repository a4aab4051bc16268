// The real server with fake adapters, as a child process. See server-process.ts.
import fs from 'node:fs/promises';
import { createLogger } from '@homestow/runtime';
import { FakeServerAdapters } from '../../../dev/fakes/server/fake-server-adapters';
import { parseConfiguration } from '../../src/configuration';
import { startServer } from '../../src/server';
import { StatfsDiskSpaceReader } from '../../src/storage/disk-space';

const server = await startServer({
  configuration: parseConfiguration(process.env),
  adapters: { ...new FakeServerAdapters(), diskSpaceReader: new StatfsDiskSpaceReader() },
  logger: createLogger('error', process.stderr),
});

let remainingStepCount = Infinity;

/** Counts each completed call as a step, and sends SIGKILL before its caller continues. */
function countSteps(target, functionName) {
  const realFunction = target[functionName].bind(target);
  target[functionName] = (...callArguments) =>
    realFunction(...callArguments).finally(() => {
      if (--remainingStepCount <= 0) {
        process.kill(process.pid, 'SIGKILL');
      }
    });
}

['stat', 'open', 'mkdir', 'rename', 'rm'].forEach(name => countSteps(fs, name));
countSteps(server.context.database.writeConnection, 'query');

process.on('message', stepCount => {
  remainingStepCount = stepCount;
});
process.on('disconnect', () => process.exit());
process.send(server.address.port);
