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
CREATE TABLE "data_boxes" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"connection" jsonb,
	"last_fetched_at" timestamp (3) with time zone,
	"problem" text,
	"auto_fetch" boolean DEFAULT false NOT NULL,
	"email_notices" boolean DEFAULT true NOT NULL,
	"accountant_email" text
);
--> statement-breakpoint
ALTER TABLE "data_boxes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "dispatches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"box_id" text NOT NULL,
	"state" text DEFAULT 'sending' NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL,
	"message_id" text,
	"sent_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"original_file_id" uuid,
	"receipt_file_id" uuid,
	CONSTRAINT "dispatches_companyId_key_unique" UNIQUE("company_id","key")
);
--> statement-breakpoint
ALTER TABLE "dispatches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "letters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"source_key" text NOT NULL,
	"sender" text NOT NULL,
	"sender_box" text,
	"sender_address" text,
	"sender_is_authority" boolean DEFAULT true NOT NULL,
	"subject" text NOT NULL,
	"sender_reference" text,
	"sender_file_mark" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"state" text DEFAULT 'new' NOT NULL,
	"content" text DEFAULT 'reading' NOT NULL,
	"attachments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"original" jsonb,
	"receipt" jsonb,
	"original_text" text DEFAULT '' NOT NULL,
	"reading" jsonb NOT NULL,
	"corrected_deadline" date,
	"translation" jsonb,
	"translation_asked_at" timestamp (3) with time zone,
	"translation_failed" boolean DEFAULT false NOT NULL,
	"reminded_of" date,
	CONSTRAINT "letters_companyId_sourceKey_unique" UNIQUE("company_id","source_key")
);
--> statement-breakpoint
ALTER TABLE "letters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "letter_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"letter_id" uuid NOT NULL,
	"notes_en" text NOT NULL,
	"draft_cs" text NOT NULL,
	"points" jsonb NOT NULL,
	"machine_translated" boolean NOT NULL,
	"asks_for_time" boolean NOT NULL,
	"attachments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "letter_replies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "delivery_choices" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"automatic_reminders" boolean NOT NULL,
	"thank_you" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "delivery_choices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mail_texts" (
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"locale" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "mail_texts_company_id_kind_locale_pk" PRIMARY KEY("company_id","kind","locale")
);
--> statement-breakpoint
ALTER TABLE "mail_texts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outgoing_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"occasion" text NOT NULL,
	"state" text NOT NULL,
	"locale" text NOT NULL,
	"to" text[] NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"problem" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "outgoing_mails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "daily_sums" (
	"company_id" uuid NOT NULL,
	"measure" text NOT NULL,
	"day" date NOT NULL,
	"currency" text NOT NULL,
	"count" integer NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "daily_sums_company_id_measure_day_currency_pk" PRIMARY KEY("company_id","measure","day","currency")
);
--> statement-breakpoint
ALTER TABLE "daily_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_counters" (
	"company_id" uuid NOT NULL,
	"type" text NOT NULL,
	"year" integer NOT NULL,
	"last" integer NOT NULL,
	"used" boolean NOT NULL,
	CONSTRAINT "document_counters_company_id_type_year_pk" PRIMARY KEY("company_id","type","year")
);
--> statement-breakpoint
ALTER TABLE "document_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_history" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "document_history_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid,
	"via" text NOT NULL,
	"amount" bigint,
	"detail" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "document_history" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_series" (
	"company_id" uuid NOT NULL,
	"type" text NOT NULL,
	"format" text NOT NULL,
	"yearly_reset" boolean NOT NULL,
	CONSTRAINT "document_series_company_id_type_pk" PRIMARY KEY("company_id","type")
);
--> statement-breakpoint
ALTER TABLE "document_series" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_sums" (
	"company_id" uuid NOT NULL,
	"standing" text NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"type" text NOT NULL,
	"currency" text NOT NULL,
	"is_sale" boolean NOT NULL,
	"count" integer NOT NULL,
	"total_gross" bigint NOT NULL,
	"paid" bigint NOT NULL,
	"balance" bigint NOT NULL,
	CONSTRAINT "document_sums_pk" PRIMARY KEY("company_id","standing","issue_date","due_date","type","currency","is_sale")
);
--> statement-breakpoint
ALTER TABLE "document_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_words" (
	"company_id" uuid NOT NULL,
	"word" text COLLATE "C" NOT NULL,
	"issue_date" date NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "document_words_company_id_word_issue_date_seq_pk" PRIMARY KEY("company_id","word","issue_date","seq")
);
--> statement-breakpoint
ALTER TABLE "document_words" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "documents_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"number" text,
	"customer_id" uuid,
	"related_doc_id" uuid,
	"payment_id" uuid,
	"content" jsonb NOT NULL,
	"origin" jsonb,
	"frozen" jsonb,
	"customer_name" text,
	"subject" text NOT NULL,
	"search_text" text NOT NULL,
	"issue_date" date NOT NULL,
	"taxable_date" date,
	"due_date" date,
	"currency" text NOT NULL,
	"total_net" bigint NOT NULL,
	"total_vat" bigint NOT NULL,
	"total_gross" bigint NOT NULL,
	"payable" bigint NOT NULL,
	"is_sale" boolean NOT NULL,
	"variable_symbol" text,
	"symbol_key" text,
	"standing" text NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"credited" bigint DEFAULT 0 NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"deducted_by_id" uuid,
	"pdf_file_id" uuid,
	"public_token" text,
	"imported" boolean DEFAULT false NOT NULL,
	"issued_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "documents_publicToken_unique" UNIQUE("public_token")
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	"received_amount" bigint NOT NULL,
	"received_currency" text NOT NULL,
	"method" text NOT NULL,
	"source" text NOT NULL,
	"in_person" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"vehicle" jsonb NOT NULL,
	"date" date NOT NULL,
	"from_place" text NOT NULL,
	"to_place" text NOT NULL,
	"route" text NOT NULL,
	"km" text NOT NULL,
	"purpose" text NOT NULL,
	"source" text NOT NULL,
	"start_time" text,
	"end_time" text,
	"free_meals" integer NOT NULL,
	"fuel_price" bigint,
	"meal_rate" bigint,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "trips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"plate" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"fuel" text NOT NULL,
	"consumption" text NOT NULL,
	"ownership" text NOT NULL,
	"claimant" text NOT NULL,
	"rate_km" bigint,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "vehicles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "occasional_income" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	"description" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "occasional_income" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_lists" (
	"key" text PRIMARY KEY NOT NULL,
	"valid_for" date NOT NULL,
	"rates" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_lists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recurring_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"template_doc_id" uuid,
	"content" jsonb NOT NULL,
	"interval" text NOT NULL,
	"next_date" date NOT NULL,
	"anchor" integer NOT NULL,
	"end_date" date,
	"mode" text NOT NULL,
	"active" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "recurring_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recurring_runs" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"problem" jsonb
);
--> statement-breakpoint
ALTER TABLE "recurring_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
ALTER TABLE "data_boxes" ADD CONSTRAINT "data_boxes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches_original_file_id_files_id_fk" FOREIGN KEY ("original_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches_receipt_file_id_files_id_fk" FOREIGN KEY ("receipt_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letter_replies" ADD CONSTRAINT "letter_replies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letter_replies" ADD CONSTRAINT "letter_replies_letter_id_letters_id_fk" FOREIGN KEY ("letter_id") REFERENCES "public"."letters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_choices" ADD CONSTRAINT "delivery_choices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_texts" ADD CONSTRAINT "mail_texts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outgoing_mails" ADD CONSTRAINT "outgoing_mails_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outgoing_mails" ADD CONSTRAINT "outgoing_mails_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_sums" ADD CONSTRAINT "daily_sums_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_counters" ADD CONSTRAINT "document_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_history" ADD CONSTRAINT "document_history_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_history" ADD CONSTRAINT "document_history_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_series" ADD CONSTRAINT "document_series_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_sums" ADD CONSTRAINT "document_sums_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_words" ADD CONSTRAINT "document_words_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_pdf_file_id_files_id_fk" FOREIGN KEY ("pdf_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_addresses" ADD CONSTRAINT "mail_addresses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_addresses" ADD CONSTRAINT "mail_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taken_mails" ADD CONSTRAINT "taken_mails_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occasional_income" ADD CONSTRAINT "occasional_income_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_rules" ADD CONSTRAINT "recurring_rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_rules" ADD CONSTRAINT "recurring_rules_template_doc_id_documents_id_fk" FOREIGN KEY ("template_doc_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_runs" ADD CONSTRAINT "recurring_runs_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_runs" ADD CONSTRAINT "recurring_runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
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
CREATE INDEX "dispatches_open" ON "dispatches" USING btree ("company_id") WHERE "dispatches"."state" in ('sending', 'sent');--> statement-breakpoint
CREATE INDEX "letters_company_id_received_at_id_index" ON "letters" USING btree ("company_id","received_at","id");--> statement-breakpoint
CREATE INDEX "letters_open" ON "letters" USING btree ("company_id") WHERE "letters"."state" <> 'done';--> statement-breakpoint
CREATE INDEX "letter_replies_company_id_letter_id_index" ON "letter_replies" USING btree ("company_id","letter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "outgoing_mails_document_id_occasion_index" ON "outgoing_mails" USING btree ("document_id","occasion");--> statement-breakpoint
CREATE INDEX "outgoing_mails_problem_index" ON "outgoing_mails" USING btree ("company_id","created_at") WHERE problem is not null;--> statement-breakpoint
CREATE INDEX "document_history_document_id_seq_index" ON "document_history" USING btree ("document_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_company_id_number_type_index" ON "documents" USING btree ("company_id","number","type");--> statement-breakpoint
CREATE INDEX "documents_company_id_issue_date_seq_index" ON "documents" USING btree ("company_id","issue_date","seq");--> statement-breakpoint
CREATE INDEX "documents_company_id_type_issue_date_seq_index" ON "documents" USING btree ("company_id","type","issue_date","seq");--> statement-breakpoint
CREATE INDEX "documents_company_id_standing_issue_date_seq_index" ON "documents" USING btree ("company_id","standing","issue_date","seq");--> statement-breakpoint
CREATE INDEX "documents_customer_id_issue_date_seq_index" ON "documents" USING btree ("customer_id","issue_date","seq");--> statement-breakpoint
CREATE INDEX "documents_company_id_taxable_date_seq_index" ON "documents" USING btree ("company_id","taxable_date","seq");--> statement-breakpoint
CREATE INDEX "documents_company_id_symbol_key_index" ON "documents" USING btree ("company_id","symbol_key");--> statement-breakpoint
CREATE INDEX "documents_related_doc_id_index" ON "documents" USING btree ("related_doc_id") WHERE related_doc_id is not null;--> statement-breakpoint
CREATE INDEX "documents_pdf_file_id_index" ON "documents" USING btree ("pdf_file_id") WHERE pdf_file_id is not null;--> statement-breakpoint
CREATE INDEX "documents_open_index" ON "documents" USING btree ("company_id","due_date") WHERE standing = 'open';--> statement-breakpoint
CREATE INDEX "documents_overpaid_index" ON "documents" USING btree ("company_id","seq") WHERE balance < 0;--> statement-breakpoint
CREATE INDEX "documents_sent_index" ON "documents" USING btree ("company_id","sent_at") WHERE sent_at is not null;--> statement-breakpoint
CREATE INDEX "payments_document_id_index" ON "payments" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "payments_company_id_date_id_index" ON "payments" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_date_created_at_id_index" ON "expenses" USING btree ("company_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_paid_date_index" ON "expenses" USING btree ("company_id","paid_date");--> statement-breakpoint
CREATE INDEX "expenses_company_id_total_gross_index" ON "expenses" USING btree ("company_id","total_gross");--> statement-breakpoint
CREATE INDEX "expenses_company_id_supplier_ico_index" ON "expenses" USING btree ("company_id","supplier_ico");--> statement-breakpoint
CREATE INDEX "expenses_company_id_supplier_key_index" ON "expenses" USING btree ("company_id","supplier_key");--> statement-breakpoint
CREATE INDEX "expenses_company_id_file_hash_index" ON "expenses" USING btree ("company_id","file_hash");--> statement-breakpoint
CREATE INDEX "expenses_file_id_index" ON "expenses" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "taken_mails_company_id_index" ON "taken_mails" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "trips_company_id_date_index" ON "trips" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "trips_company_id_route_index" ON "trips" USING btree ("company_id","route");--> statement-breakpoint
CREATE INDEX "vehicles_company_id_index" ON "vehicles" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "occasional_income_company_id_date_id_index" ON "occasional_income" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "recurring_rules_company_id_index" ON "recurring_rules" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "recurring_rules_next_date_index" ON "recurring_rules" USING btree ("next_date");--> statement-breakpoint
CREATE INDEX "recurring_runs_company_id_index" ON "recurring_runs" USING btree ("company_id");--> statement-breakpoint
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
CREATE POLICY "company_rows" ON "data_boxes" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "dispatches" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "letters" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "letter_replies" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "delivery_choices" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "mail_texts" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "outgoing_mails" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "daily_sums" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "document_counters" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "document_history" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "document_series" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "document_sums" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "document_words" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "documents" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "payments" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "expenses" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "readings" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "mail_addresses" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "taken_mails" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "trips" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "vehicles" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "occasional_income" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "recurring_rules" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "recurring_runs" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "register_checks" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "audit_log" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "companies" AS PERMISSIVE FOR ALL TO public USING (id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "members" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));--> statement-breakpoint
CREATE POLICY "company_rows" ON "files" AS PERMISSIVE FOR ALL TO public USING (company_id = any ((select string_to_array(current_setting('haler.companies', true), ',')::uuid[])::uuid[]));