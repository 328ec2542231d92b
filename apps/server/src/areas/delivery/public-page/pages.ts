import { and, eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import QRCode from 'qrcode';
import { emit, sendDownload, sendPage, type Platform, type Scope } from '../../../platform';
import { addHistory, currentQr, findByPublicToken, loadDocumentPdf } from '../../documents';
import { documentHistory } from '../../documents/tables';
import { payOptionsWanted } from '../events';
import { COPY_SCRIPT, MISSING_PAGE, publicPageView } from './view';

type ByToken = { Params: { token: string } };

function noteFirstView(scope: Scope, documentId: string): Promise<void> {
  return scope.transact(async tx => {
    const seen = await tx.$count(
      documentHistory,
      and(eq(documentHistory.documentId, documentId), eq(documentHistory.kind, 'viewed')),
    );
    if (seen === 0) await addHistory(scope, { documentId, kind: 'viewed' });
  });
}

/** What a customer opens without an account. The unguessable token is the only key. */
export function publicPages(app: FastifyInstance, platform: Platform): void {
  async function find(request: FastifyRequest<ByToken>) {
    await platform.limits.enforce({
      key: `public-page:${request.ip}`,
      max: platform.settings.REQUESTS_PER_MINUTE,
      seconds: 60,
    });
    return findByPublicToken(platform, request.params.token);
  }

  app.get('/i/copy.js', (_request, reply) => reply.type('text/javascript').send(COPY_SCRIPT));

  app.get<ByToken>('/i/:token', async (request, reply) => {
    const match = await find(request);
    if (!match) return sendPage(reply.code(404), MISSING_PAGE);
    const { scope, document } = match;
    await noteFirstView(scope, document.id);
    const qr = currentQr(document, scope.today());
    return sendPage(
      reply,
      publicPageView(document, {
        qrImage: qr && (await QRCode.toDataURL(qr, { scale: 6 })),
        payOptions:
          document.standing === 'open'
            ? await emit(scope, payOptionsWanted, { document, query: request.query })
            : [],
      }),
    );
  });

  app.get<ByToken>('/i/:token/pdf', async (request, reply) => {
    const match = await find(request);
    if (!match) return sendPage(reply.code(404), MISSING_PAGE);
    return sendDownload(
      reply.header('x-robots-tag', 'noindex'),
      await loadDocumentPdf(match.scope, match.document.id),
    );
  });
}
