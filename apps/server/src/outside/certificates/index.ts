import { WorkerClient, WorkerStopped } from '../../platform';
import type { certificateTasks } from './open';

export { createCertificate, type Identity } from './create';

// The file chooses how many rounds its key takes to derive, so it is opened away from requests.
const opener = new WorkerClient<typeof certificateTasks>('certificate', {
  timeoutSeconds: 20,
  idleSeconds: 1,
});

/** Null for a wrong password or anything but a PKCS #12 file with an RSA key. */
export const openCertificate = (bytes: Uint8Array, passphrase: string) =>
  opener
    .call('open', { bytes, passphrase })
    .catch((error: unknown) => (error instanceof WorkerStopped ? null : Promise.reject(error)));
