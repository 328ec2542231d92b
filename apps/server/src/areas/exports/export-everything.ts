import { CSV_EXPORTS } from '@haler/contract/exports';
import { eq } from 'drizzle-orm';
import { audit, requirePermission, type Download, type Scope } from '../../platform';
import { members, users } from '../../platform/access/tables';
import { getCompany } from '../companies';
import {
  listCompanyTables,
  readCompanyRows,
  withoutSecrets,
  type CompanyTable,
} from './company-rows';
import { safeName, zipDownload, type ArchiveEntry } from './downloads';
import { csvPieces } from './export-csv';

const ALWAYS = { from: '1900-01-01', to: '2199-12-31' };

const README = `Everything that Haler holds about this company.

*.csv       Documents, expenses and customers, for a spreadsheet or another program.
data/       Every table, one JSON object a line. Amounts are hundredths of their currency.
files/      Every stored file, named by its id in data/files.jsonl.
people.json The users behind the ids in the tables.

Passwords, keys, certificates and tokens are left out.
`;

async function* jsonLines(scope: Scope, table: CompanyTable) {
  const replacer = withoutSecrets(scope);
  for await (const rows of readCompanyRows(scope, table))
    yield rows.map(row => `${JSON.stringify(row, replacer)}\n`).join('');
}

const readPeople = ({ platform, companyId }: Scope) =>
  platform.db.statement(tx =>
    tx
      .select({ id: users.id, email: users.email, name: users.name, role: members.role })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(members.companyId, companyId)),
  );

async function* everything(scope: Scope): AsyncGenerator<ArchiveEntry> {
  yield { path: 'README.txt', content: README };
  yield { path: 'people.json', content: JSON.stringify(await readPeople(scope), null, 2) };
  for (const of of CSV_EXPORTS) yield { path: `${of}.csv`, content: csvPieces(scope, of, ALWAYS) };
  for (const table of await listCompanyTables(scope)) {
    yield { path: `data/${table.name}.jsonl`, content: jsonLines(scope, table) };
    if (table.name !== 'files') continue;
    for await (const rows of readCompanyRows(scope, table)) {
      // Temporary uploads were never confirmed, and can vanish while this runs.
      for (const { id, name, hash } of rows.filter(row => row.expires_at === null)) {
        const content = await scope.platform.blobs.get(`${scope.companyId}/${String(hash)}`);
        yield { path: `files/${String(id)}_${safeName(String(name))}`, content };
      }
    }
  }
}

export async function exportEverything(scope: Scope): Promise<Download> {
  requirePermission(scope, 'manage');
  const { ico } = await getCompany(scope);
  await audit(scope, 'company.exported', null);
  return zipDownload(`haler_${ico}_${scope.today()}.zip`, everything(scope));
}
