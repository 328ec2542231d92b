import { readFile } from 'node:fs/promises';
import { formatInTimeZone } from 'date-fns-tz';
import { readSearchAnswer, readSubjectAnswer } from '../../../apps/server/src/outside/ares/answers';
import { hasEnded } from '../../../apps/server/src/outside/ares/subject';
import { jsonOf } from '../../../apps/server/src/outside/registers/answer';

function subjectsIn(body: string) {
  const reply = { status: 200, body };
  const search = readSearchAnswer(reply);
  if (search.outcome === 'found') return search.value.subjects;
  const one = readSubjectAnswer(reply);
  if (one.outcome === 'found') return [one.value];
  const json = jsonOf(reply);
  const refusal = json && typeof json === 'object' && 'subKod' in json ? json.subKod : null;
  throw new Error(
    refusal
      ? `ARES refused the request: ${String(refusal)}`
      : 'This is not an ARES answer in UTF-8 JSON with a subject or a search result',
  );
}

export default async function inspectRegister(path: string) {
  const today = formatInTimeZone(new Date(), 'Europe/Prague', 'yyyy-MM-dd');
  // As `Response.text()` decodes what the server reads, except that other encodings are refused.
  const body = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  return {
    subjects: subjectsIn(body).map(subject => ({
      ico: subject.ico,
      name: subject.name,
      addressLines: subject.addressLines,
      dic: subject.dic,
      vatId: subject.vatId,
      naturalPerson: subject.naturalPerson,
      inLiquidation: subject.inLiquidation,
      insolvencyRecord: subject.insolvencyRecord,
      ended: hasEnded(subject, today),
      fileNumber: subject.fileNumber,
    })),
  };
}
