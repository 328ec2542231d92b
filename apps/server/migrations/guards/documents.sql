-- An issued document is frozen. Only what follows from payments and sending may change, and its
-- PDF may be stored once. It goes only when its whole company is deleted.
create or replace function refuse_change_of_issued_document() returns trigger language plpgsql as $$
begin
  if not exists (select from companies where id = old.company_id) then
    return coalesce(new, old);
  end if;
  if tg_op = 'UPDATE' and new.customer_id is null and old.customer_id is not null then
    raise foreign_key_violation using message = 'An issued document refers to this customer';
  end if;
  raise restrict_violation using message = 'An issued document cannot be changed or deleted';
end $$;

create or replace trigger issued_documents_stay
before delete on documents for each row when (old.number is not null)
execute function refuse_change_of_issued_document();

create or replace trigger issued_documents_are_frozen
before update of
  id, company_id, type, number, customer_id, related_doc_id, payment_id, content, frozen,
  customer_name, issue_date, taxable_date, due_date, currency, total_net, total_vat, total_gross,
  payable, is_sale, variable_symbol, symbol_key, imported, issued_at
on documents for each row when (old.number is not null)
execute function refuse_change_of_issued_document();

create or replace trigger stored_pdfs_stay
before update of pdf_file_id on documents for each row when (old.pdf_file_id is not null)
execute function refuse_change_of_issued_document();
