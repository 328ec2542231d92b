import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { errorText } from '@haler/contract';
import { totalOf } from '@haler/formats/exchange';
import { readUpload } from '@haler/formats/importing';

/** By the suggested column mapping. A PDF without ISDOC is for the `receipt` kind. */
export default async function inspectImport(path: string) {
  const files = await readUpload(basename(path), await readFile(path), {
    mappings: {},
    dateOrder: null,
    ownIco: null,
  });
  const entries = files.flatMap(file => file.entries);
  const documents = entries.flatMap(entry => {
    if (!('document' in entry)) return [];
    const { side, type, number, issueDate, currency, party } = entry.document;
    return {
      type,
      number,
      issueDate,
      currency,
      totalGross: totalOf(entry.document),
      side,
      party: party?.name ?? null,
    };
  });
  const customers = entries.flatMap(entry => ('customer' in entry ? entry.customer : []));
  const problems = entries.flatMap(entry =>
    'problem' in entry
      ? { line: entry.line, message: errorText(entry.problem.code, 'en', entry.problem.values) }
      : [],
  );
  if (documents.length + customers.length === 0)
    throw new Error(problems[0]?.message ?? errorText('import_nothing', 'en'));
  return { documents, customers, problems };
}
