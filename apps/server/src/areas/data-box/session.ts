import { IsdsError, withIsds, type Certificate, type IsdsClient } from '../../outside/isds';
import { AppError, type Scope } from '../../platform';
import { findBox } from './settings';

export function toRefusal(error: unknown): unknown {
  if (!(error instanceof IsdsError)) return error;
  if (error.reason === 'refused') return new AppError('data_box_refused', { code: error.code });
  return new AppError(
    error.reason === 'signIn' ? 'data_box_certificate_refused' : 'data_box_unavailable',
  );
}

/** Works in the company's box, alone: the system allows one request at a time. */
export function inBox<T>(
  scope: Scope,
  work: (client: IsdsClient, boxId: string) => Promise<T>,
): Promise<T> {
  const { platform } = scope;
  return platform.db.exclusively(`data box of ${scope.companyId}`, async () => {
    const connection = (await findBox(scope))?.connection;
    if (!connection) throw new AppError('data_box_not_connected');
    const certificate = JSON.parse(platform.secrets.open(connection.certificate)) as Certificate;
    return withIsds(platform, certificate, client => work(client, connection.boxId)).catch(error =>
      Promise.reject(toRefusal(error)),
    );
  });
}
