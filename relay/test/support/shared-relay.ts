import { createRelayProcess } from './relay-process';

/** The global set-up of the project `through-relay`, whose test servers all use this relay. */
export default async function startSharedRelay(project) {
  const relay = await createRelayProcess();
  await relay.installTestCertificate();
  await relay.start();
  const { environment, rootCertificate } = relay;
  project.provide('sharedRelay', { environment, rootCertificate });
  return () => relay.destroy();
}
