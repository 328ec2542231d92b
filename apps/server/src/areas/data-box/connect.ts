import { normalizeIco } from '@haler/core';
import { openCertificate } from '../../outside/certificates';
import { withIsds } from '../../outside/isds';
import { AppError, pragueDay, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { toRefusal } from './session';
import { changeSettings } from './settings';

/** Tries the certificate with a call that delivers nothing, and keeps it sealed. */
export async function connect(scope: Scope, file: Uint8Array, passphrase: string) {
  const { platform } = scope;
  const opened = await openCertificate(file, passphrase);
  if (!opened) throw new AppError('data_box_certificate_unreadable');
  if (opened.expiresAt < platform.clock.now()) throw new AppError('data_box_certificate_refused');

  const owner = await withIsds(platform, opened.certificate, client => client.owner()).catch(
    error => Promise.reject(toRefusal(error)),
  );
  // A filing sent from another business's box would count as theirs, or not at all.
  if (owner.ico && normalizeIco(owner.ico) !== (await getCompany(scope)).ico)
    throw new AppError('data_box_of_another', { ico: owner.ico });

  const connection = {
    boxId: owner.boxId,
    boxName: owner.name,
    certificate: platform.secrets.seal(JSON.stringify(opened.certificate)),
    certificateExpiresOn: pragueDay(opened.expiresAt),
  };
  return changeSettings(scope, 'connected', { connection, lastFetchedAt: null, problem: null });
}

export const disconnect = (scope: Scope) =>
  changeSettings(scope, 'disconnected', { connection: null, autoFetch: false, problem: null });
