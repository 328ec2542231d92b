import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { GatewayError } from '../../outside/csob-gateway';
import { html, sendPage, type Platform, type Scope } from '../../platform';
import { findByPublicToken, type IssuedDocument } from '../documents';
import { findGateway } from './gateway';
import { isPayable, payPath, startPayment, takeReturn } from './pay';

const TEXTS = {
  en: {
    pay: 'Pay by card',
    failed: 'The card payment did not go through. You can try again or pay by bank transfer.',
    unconfirmed:
      'The bank has not confirmed the payment yet. If you paid, it will show in a few minutes.',
    unavailable:
      'Card payments are not available just now. Try again later or pay by bank transfer.',
    back: 'Back to the invoice',
  },
  cs: {
    pay: 'Zaplatit kartou',
    failed: 'Platba kartou neproběhla. Můžete ji zkusit znovu nebo zaplatit převodem.',
    unconfirmed:
      'Banka platbu zatím nepotvrdila. Pokud jste zaplatili, objeví se během několika minut.',
    unavailable: 'Platba kartou teď není dostupná. Zkuste to později nebo zaplaťte převodem.',
    back: 'Zpět na fakturu',
  },
  sk: {
    pay: 'Zaplatiť kartou',
    failed: 'Platba kartou neprebehla. Môžete ju skúsiť znova alebo zaplatiť prevodom.',
    unconfirmed: 'Banka platbu zatiaľ nepotvrdila. Ak ste zaplatili, zobrazí sa o niekoľko minút.',
    unavailable: 'Platba kartou teraz nie je dostupná. Skúste to neskôr alebo zaplaťte prevodom.',
    back: 'Späť na faktúru',
  },
  de: {
    pay: 'Mit Karte bezahlen',
    failed:
      'Die Kartenzahlung ist nicht erfolgt. Versuchen Sie es erneut oder zahlen Sie per Überweisung.',
    unconfirmed:
      'Die Bank hat die Zahlung noch nicht bestätigt. Wenn Sie bezahlt haben, erscheint sie in wenigen Minuten.',
    unavailable:
      'Kartenzahlung ist gerade nicht möglich. Versuchen Sie es später oder zahlen Sie per Überweisung.',
    back: 'Zurück zur Rechnung',
  },
};

type News = 'failed' | 'unconfirmed' | 'unavailable';
type Step = (scope: Scope, document: IssuedDocument) => Promise<News | { to: string | null }>;

const languagesOf = ({ frozen }: IssuedDocument) =>
  frozen.language === 'bilingual' ? (['cs', 'en'] as const) : ([frozen.language] as const);

const label = (document: IssuedDocument, key: 'pay' | 'back') =>
  languagesOf(document)
    .map(language => TEXTS[language][key])
    .join(' / ');

/** The public page's button; null when the document cannot be paid by card. */
export async function payButton(scope: Scope, document: IssuedDocument) {
  if (!isPayable(document) || !(await findGateway(scope))) return null;
  return html`<form method="post" action="${payPath(document)}">
    <button>${label(document, 'pay')}</button>
  </form>`;
}

function tell(reply: FastifyReply, document: IssuedDocument, news: News) {
  const { number, publicToken } = document;
  const languages = languagesOf(document);
  const body = html`<section>
    <h1>${number}</h1>
    ${languages.map(language => html`<p lang="${language}">${TEXTS[language][news]}</p>`)}
    <a class="button" href="/i/${publicToken}">${label(document, 'back')}</a>
  </section>`;
  return sendPage(reply.code(news === 'unavailable' ? 503 : 200), {
    language: languages[0],
    title: number,
    body,
  });
}

export async function serveCardPages(app: FastifyInstance, platform: Platform): Promise<void> {
  await app.register(formbody);

  /** Runs a step for the token's document. With nowhere else to go, it ends on the public page. */
  async function serve(reply: FastifyReply, token: string, whenDown: News, step: Step) {
    const visit = await findByPublicToken(platform, token);
    if (!visit) return reply.code(404).send();
    const { scope, document } = visit;
    const flooded = await platform.limits.take({
      key: `card:${whenDown}:${document.id}`,
      max: 20,
      seconds: 600,
    });
    const outcome = flooded
      ? whenDown
      : await step(scope, document).catch(err => {
          if (!(err instanceof GatewayError)) throw err;
          platform.log.warn({ err, problem: err.problem }, 'the card gateway failed');
          return whenDown;
        });
    return typeof outcome === 'string'
      ? tell(reply, document, outcome)
      : reply.redirect(outcome.to ?? `/i/${token}`, 303);
  }

  app.post<{ Params: { token: string } }>('/i/:token/card', (request, reply) =>
    serve(reply, request.params.token, 'unavailable', async (scope, { id }) => ({
      to: await startPayment(scope, id),
    })),
  );
  // A cancellation comes back by GET, whatever we asked for.
  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: '/i/:token/card/return',
    handler: ({ params, body, query }, reply) =>
      serve(reply, params.token, 'unconfirmed', async (scope, { id }) => {
        const state = await takeReturn(scope, id, { ...((body ?? query) as object) });
        if (state === 'failed' || state === 'reversed') return 'failed';
        return state === 'open' ? 'unconfirmed' : { to: null };
      }),
  });
}
