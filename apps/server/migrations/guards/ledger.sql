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
