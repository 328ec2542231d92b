import type { SaleMessage } from '@haler/formats/state-forms';
import { descendants, readXml } from '@haler/formats/xml';
import type { Endpoint } from '../../platform';

/** `remark` is the tax office's own warning or reason. */
export type SaleAnswer =
  | { outcome: 'confirmed'; code: string; remark: string | null }
  | { outcome: 'trialPassed' | 'refused' | 'unanswered'; remark: string | null };

/** A negative code is a passing fault of the system, and 8 may be one. */
const outcomeOf = (code: number) =>
  code === 0 ? 'trialPassed' : code > 0 && code !== 8 ? 'refused' : 'unanswered';

export function readSaleAnswer(xml: string): SaleAnswer {
  const root = readXml(xml);
  const remark =
    [...descendants(root, 'Chyba'), ...descendants(root, 'Varovani')]
      .map(one => one.text)
      .join('; ')
      .slice(0, 1000) || null;
  const code = descendants(root, 'Potvrzeni')[0]?.attributes.pok;
  if (code) return { outcome: 'confirmed', code, remark };
  return {
    outcome: outcomeOf(Number(descendants(root, 'Chyba')[0]?.attributes.kod)),
    remark,
  };
}

export async function sendSale(
  endpoint: Endpoint,
  message: SaleMessage,
  certificate: { key: string; cert: string },
): Promise<SaleAnswer> {
  const { signedSaleXml } = await import('@haler/formats/state-forms');
  const body = signedSaleXml(message, certificate);
  try {
    const headers = {
      'Content-Type': 'text/xml; charset=utf-8',
      SOAPAction: 'http://fs.gov.cz/eet/OdeslaniTrzby',
    };
    return readSaleAnswer(
      await (await endpoint.fetch('', { method: 'POST', headers, body })).text(),
    );
  } catch {
    return { outcome: 'unanswered', remark: null };
  }
}
