import type { Scope } from '../../platform';

const BATCH = 500;

export interface CompanyTable {
  name: string;
  /** The column that names the company. */
  owner: string;
  /** The primary key, with each column's SQL type. */
  keys: { name: string; type: string }[];
}

/** Asked of the database itself, so that a table added later cannot be forgotten. */
export async function listCompanyTables({ platform }: Scope): Promise<CompanyTable[]> {
  const rows = await platform.db.query(`
    select c.relname as name, o.attname as owner,
      (select coalesce(jsonb_agg(jsonb_build_object('name', a.attname, 'type', format_type(a.atttypid, a.atttypmod))
          order by array_position(i.indkey::int2[], a.attnum)), '[]')
        from pg_index i join pg_attribute a on a.attrelid = i.indrelid and a.attnum = any (i.indkey)
        where i.indrelid = c.oid and i.indisprimary) as keys
    from pg_class c join pg_attribute o on o.attrelid = c.oid and not o.attisdropped
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and o.attname = case c.relname when 'companies' then 'id' else 'company_id' end
    order by 1`);
  return rows as unknown as CompanyTable[];
}

export async function* readCompanyRows(
  { platform, companyId }: Scope,
  { name, owner, keys }: CompanyTable,
) {
  const order = keys.map(key => `"${key.name}"`).join(', ');
  const after = `and (${order}) > (${keys.map((key, at) => `$${at + 2}::text::${key.type}`).join(', ')})`;
  for (let last: Record<string, unknown> | undefined; ;) {
    const found = await platform.db.query(
      `select to_jsonb(t) as row from "${name}" t where "${owner}" = $1 ${last ? after : ''} ${order && `order by ${order} limit ${BATCH}`}`,
      [companyId, ...(last ? keys.map(key => String(last?.[key.name])) : [])],
    );
    const rows = found.map(one => one.row as Record<string, unknown>);
    yield rows;
    if (!order || rows.length < BATCH) return;
    last = rows.at(-1);
  }
}

const SECRET_NAME = /sealed|token|secret|password|credential|private_?key|code_?hash/i;

/** A replacer for JSON. It drops what is named like a secret, and whatever the server has sealed. */
export function withoutSecrets({ platform }: Scope) {
  function isSealed(text: string) {
    try {
      platform.secrets.open(text);
      return true;
    } catch {
      return false;
    }
  }
  return (key: string, value: unknown) =>
    SECRET_NAME.test(key) ||
    (typeof value === 'string' && /^[\w+/=]{40,}$/.test(value) && isSealed(value))
      ? undefined
      : value;
}
