-- An entry is reversed, never changed. It goes only when its whole company is deleted.
create or replace function refuse_change_of_entry() returns trigger language plpgsql as $$
begin
  if not exists (select from companies where id = old.company_id) then
    return coalesce(new, old);
  end if;
  raise restrict_violation using message = 'A ledger entry cannot be changed or deleted';
end $$;

create or replace trigger ledger_entries_stay
before update or delete on ledger_entries for each row
execute function refuse_change_of_entry();

-- Queues whatever may need posting, however it was written, in the companies that keep books.
create or replace function queue_for_ledger() returns trigger language plpgsql as $$
begin
  -- Books that are being started wait for this change, or it waits for them, so one side sees the other.
  perform pg_advisory_xact_lock_shared(hashtextextended('ledger-start:' || company_id, 0))
  from (select distinct company_id from changed) as touched;
  if exists (select from changed join ledger_books using (company_id)) then
    insert into ledger_changes (company_id, kind, source_id)
    select company_id, tg_argv[0], changed.id
    from changed join ledger_books using (company_id) join companies on companies.id = company_id;
  end if;
  return null;
end $$;

-- A payment always changes its document.
do $$
declare
  source record;
begin
  for source in
    select * from (values
      ('documents', 'document'), ('expenses', 'expense'), ('payroll_runs', 'payroll'), ('stock_moves', 'stock')
    ) as sources (name, kind), unnest('{insert,update}'::text[]) as event
  loop
    execute format(
      'create or replace trigger %I after %s on %I referencing new table as changed
       for each statement execute function queue_for_ledger(%L)',
      'ledger_sees_' || source.event, source.event, source.name, source.kind);
  end loop;
end $$;
