CREATE TABLE "provider_records" (
	"key" text PRIMARY KEY NOT NULL,
	"payload" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "provider_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"attempt" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "company_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"iban" text NOT NULL,
	"bic" text,
	"currency" text NOT NULL,
	"label" text,
	"is_default" boolean DEFAULT false NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "company_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "company_profiles" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"ico" text NOT NULL,
	"dic" text,
	"own_dic" text,
	"address" jsonb NOT NULL,
	"legal_form" text,
	"register_note" text,
	"tax_office" text,
	"tax_regime" text NOT NULL,
	"vat_history" jsonb NOT NULL,
	"prices_include_vat" boolean DEFAULT true NOT NULL,
	"due_days" integer NOT NULL,
	"invoice_language" text NOT NULL,
	"email" text,
	"phone" text,
	"website" text,
	"logo_file_id" uuid,
	"accent_color" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "company_profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"ico" text,
	"dic" text,
	"own_dic" text,
	"vat_status" text,
	"address" jsonb NOT NULL,
	"country" text NOT NULL,
	"email" text,
	"phone" text,
	"language" text,
	"mail_language" text,
	"due_days" integer,
	"automatic_reminders" boolean NOT NULL,
	"note" text,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "customers_companyId_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "customers_companyId_ico_country_unique" UNIQUE("company_id","ico","country")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"source" text NOT NULL,
	"supplier_name" text NOT NULL,
	"supplier_ico" text,
	"supplier_dic" text,
	"supplier_country" text,
	"supplier_key" text NOT NULL,
	"number" text,
	"description" text NOT NULL,
	"category" text NOT NULL,
	"date" date NOT NULL,
	"issue_date" date,
	"due_date" date,
	"paid_date" date,
	"payment_method" text,
	"currency" text NOT NULL,
	"fx_rate" text,
	"total_gross" bigint NOT NULL,
	"total_czk" bigint NOT NULL,
	"vat_rows" jsonb NOT NULL,
	"vat_treatment" text NOT NULL,
	"reverse_charge_rate" double precision NOT NULL,
	"claim_vat" boolean NOT NULL,
	"private_percent" integer NOT NULL,
	"file_id" uuid,
	"file_content_type" text,
	"file_hash" text,
	"search_text" text NOT NULL,
	"voided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "expenses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "readings" (
	"company_id" uuid NOT NULL,
	"month" text NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "readings_company_id_month_file_id_pk" PRIMARY KEY("company_id","month","file_id")
);
--> statement-breakpoint
ALTER TABLE "readings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mail_addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid,
	"purpose" text NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_token" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "mail_addresses_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "mail_addresses_companyId_purpose_userId_unique" UNIQUE NULLS NOT DISTINCT("company_id","purpose","user_id")
);
--> statement-breakpoint
ALTER TABLE "mail_addresses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "taken_mails" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "taken_mails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_lists" (
	"key" text PRIMARY KEY NOT NULL,
	"valid_for" date NOT NULL,
	"rates" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_lists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "register_answers" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "register_answers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "register_checks" (
	"party_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"customer_id" uuid,
	"party_version" integer NOT NULL,
	"next_check_at" timestamp (3) with time zone NOT NULL,
	"warnings" jsonb NOT NULL,
	"change_id" uuid,
	"change" jsonb,
	"dismissed" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "register_checks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid,
	"user_id" uuid,
	"via" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" text,
	"details" jsonb,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_company_id_user_id_pk" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"ui_language" text DEFAULT 'en' NOT NULL,
	"auth_subject" text,
	"plan" text,
	"plan_ends_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_windows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scheduled_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"slot" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "scheduled_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "company_accounts" ADD CONSTRAINT "company_accounts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_profiles" ADD CONSTRAINT "company_profiles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_profiles" ADD CONSTRAINT "company_profiles_logo_file_id_files_id_fk" FOREIGN KEY ("logo_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_addresses" ADD CONSTRAINT "mail_addresses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_addresses" ADD CONSTRAINT "mail_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taken_mails" ADD CONSTRAINT "taken_mails_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "register_checks" ADD CONSTRAINT "register_checks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "register_checks" ADD CONSTRAINT "register_checks_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "company_accounts_company_id_iban_currency_index" ON "company_accounts" USING btree ("company_id","iban","currency");--> statement-breakpoint
CREATE UNIQUE INDEX "company_accounts_company_id_currency_index" ON "company_accounts" USING btree ("company_id","currency") WHERE is_default;--> statement-breakpoint
CREATE INDEX "customers_company_id_sort_key_id_index" ON "customers" USING btree ("company_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_date_created_at_id_index" ON "expenses" USING btree ("company_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_paid_date_index" ON "expenses" USING btree ("company_id","paid_date");--> statement-breakpoint
CREATE INDEX "expenses_company_id_total_gross_index" ON "expenses" USING btree ("company_id","total_gross");--> statement-breakpoint
CREATE INDEX "expenses_company_id_supplier_ico_index" ON "expenses" USING btree ("company_id","supplier_ico");--> statement-breakpoint
CREATE INDEX "expenses_company_id_supplier_key_index" ON "expenses" USING btree ("company_id","supplier_key");--> statement-breakpoint
CREATE INDEX "expenses_company_id_file_hash_index" ON "expenses" USING btree ("company_id","file_hash");--> statement-breakpoint
CREATE INDEX "expenses_file_id_index" ON "expenses" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "taken_mails_company_id_index" ON "taken_mails" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "register_checks_company_id_index" ON "register_checks" USING btree ("company_id") WHERE change_id is not null;--> statement-breakpoint
CREATE INDEX "register_checks_customer_id_index" ON "register_checks" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "audit_log_company_id_subject_id_index" ON "audit_log" USING btree ("company_id","subject_id");--> statement-breakpoint
CREATE INDEX "companies_owner_id_index" ON "companies" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_company_id_hash_index" ON "files" USING btree ("company_id","hash");--> statement-breakpoint
CREATE INDEX "files_expires_at_index" ON "files" USING btree ("expires_at") WHERE "files"."expires_at" is not null;--> statement-breakpoint
CREATE POLICY "company_rows" ON "company_accounts" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "company_profiles" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "customers" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "expenses" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "readings" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "mail_addresses" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "taken_mails" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "register_checks" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "audit_log" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "companies" AS PERMISSIVE FOR ALL TO public USING (id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "members" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "files" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));