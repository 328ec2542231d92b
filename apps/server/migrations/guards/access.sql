-- Company transactions run as this role, because row-level security does not bind a table's owner.
do $$
begin
  if not exists (select from pg_roles where rolname = 'haler_app') then
    create role haler_app nologin;
  end if;
exception when unique_violation or duplicate_object then
  -- Roles are shared by all databases of a server, and another one was quicker.
end $$;

do $$
begin
  if not (select rolsuper from pg_roles where rolname = current_user) then
    if not pg_has_role('haler_app', 'usage') then
      grant haler_app to current_user;
    end if;
  end if;
end $$;

grant usage on schema public to haler_app;
grant select, insert, update, delete on all tables in schema public to haler_app;
grant usage on all sequences in schema public to haler_app;
revoke update, delete on audit_log from haler_app;

-- Counters need no crash safety, and writing them should not wait for the disk.
alter table rate_windows set unlogged;
