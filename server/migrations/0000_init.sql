CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"recall_id" text NOT NULL,
	"barcode" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"edition" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "alerts_once" UNIQUE("user_id","recall_id","barcode")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sender" text NOT NULL,
	"client_id" uuid NOT NULL,
	"ciphertext" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_thread_id_seq_pk" PRIMARY KEY("thread_id","seq"),
	CONSTRAINT "messages_once" UNIQUE("thread_id","sender","client_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"maker_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"key_version" integer NOT NULL,
	"encapsulation" text NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"user_read_seq" integer DEFAULT 0 NOT NULL,
	"maker_read_seq" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "list_items" (
	"user_id" uuid NOT NULL,
	"list" text NOT NULL,
	"item_key" text NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"barcode" text,
	"text" text,
	"ticked" boolean DEFAULT false NOT NULL,
	"quantity" smallint DEFAULT 1 NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "list_items_user_id_list_item_key_pk" PRIMARY KEY("user_id","list","item_key")
);
--> statement-breakpoint
CREATE TABLE "maker_brands" (
	"brand_key" text PRIMARY KEY NOT NULL,
	"maker_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "maker_prefixes" (
	"prefix" text PRIMARY KEY NOT NULL,
	"maker_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "maker_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "makers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"store_url" text,
	"store_url_set_by_maker" boolean DEFAULT false NOT NULL,
	"key_version" integer DEFAULT 0 NOT NULL,
	"public_key" text,
	"wrapped_private_key" text,
	CONSTRAINT "makers_name_key" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "product_pages" (
	"barcode" text NOT NULL,
	"maker_id" uuid NOT NULL,
	"url" text,
	CONSTRAINT "product_pages_barcode_maker_id_pk" PRIMARY KEY("barcode","maker_id")
);
--> statement-breakpoint
CREATE TABLE "representatives" (
	"email" text PRIMARY KEY NOT NULL,
	"maker_id" uuid NOT NULL,
	"language" text DEFAULT 'fr' NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"barcode" text PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"open_facts" jsonb,
	"supplied_facts" jsonb,
	"status" text DEFAULT 'verified' NOT NULL,
	"source" text DEFAULT 'provider' NOT NULL,
	"submitted_by" uuid,
	"submitted_at" timestamp (3) with time zone,
	"photo_digest" text,
	"maker_id" uuid
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"user_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"criteria" jsonb,
	"points" integer,
	"revision" bigint DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_user_id_barcode_pk" PRIMARY KEY("user_id","barcode")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"barcode" text PRIMARY KEY NOT NULL,
	"vote_count" integer NOT NULL,
	"total_points" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recall_barcodes" (
	"barcode" text NOT NULL,
	"recall_id" text NOT NULL,
	CONSTRAINT "recall_barcodes_barcode_recall_id_pk" PRIMARY KEY("barcode","recall_id")
);
--> statement-breakpoint
CREATE TABLE "recall_feed" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"samples" boolean DEFAULT false NOT NULL,
	"notice_count" integer DEFAULT 0 NOT NULL,
	"problem" text
);
--> statement-breakpoint
CREATE TABLE "recalls" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"end_date" date,
	"notice" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"barcode" text,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"country" text NOT NULL,
	CONSTRAINT "scans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"list" text,
	"items" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"language" text DEFAULT 'fr' NOT NULL,
	"handedness" text DEFAULT 'right' NOT NULL,
	"logo" smallint DEFAULT 1 NOT NULL,
	"beep" text DEFAULT 'classic' NOT NULL,
	"notifications_on" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"settings_revision" bigint DEFAULT 0 NOT NULL,
	"scan_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_recall_id_recalls_id_fk" FOREIGN KEY ("recall_id") REFERENCES "public"."recalls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_maker_id_makers_id_fk" FOREIGN KEY ("maker_id") REFERENCES "public"."makers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_items" ADD CONSTRAINT "list_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maker_brands" ADD CONSTRAINT "maker_brands_maker_id_makers_id_fk" FOREIGN KEY ("maker_id") REFERENCES "public"."makers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maker_prefixes" ADD CONSTRAINT "maker_prefixes_maker_id_makers_id_fk" FOREIGN KEY ("maker_id") REFERENCES "public"."makers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maker_sessions" ADD CONSTRAINT "maker_sessions_email_representatives_email_fk" FOREIGN KEY ("email") REFERENCES "public"."representatives"("email") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_pages" ADD CONSTRAINT "product_pages_maker_id_makers_id_fk" FOREIGN KEY ("maker_id") REFERENCES "public"."makers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "representatives" ADD CONSTRAINT "representatives_maker_id_makers_id_fk" FOREIGN KEY ("maker_id") REFERENCES "public"."makers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_representatives_email_fk" FOREIGN KEY ("email") REFERENCES "public"."representatives"("email") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_barcode_products_barcode_fk" FOREIGN KEY ("barcode") REFERENCES "public"."products"("barcode") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recall_barcodes" ADD CONSTRAINT "recall_barcodes_recall_id_recalls_id_fk" FOREIGN KEY ("recall_id") REFERENCES "public"."recalls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_by_recall" ON "alerts" USING btree ("recall_id");--> statement-breakpoint
CREATE INDEX "threads_by_user" ON "threads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "threads_by_maker" ON "threads" USING btree ("maker_id","last_at");--> statement-breakpoint
CREATE INDEX "list_items_by_barcode" ON "list_items" USING btree ("barcode");--> statement-breakpoint
CREATE INDEX "representatives_by_maker" ON "representatives" USING btree ("maker_id");--> statement-breakpoint
CREATE INDEX "products_by_maker" ON "products" USING btree ("maker_id") WHERE "products"."maker_id" is not null;--> statement-breakpoint
CREATE INDEX "products_by_submitter" ON "products" USING btree ("submitted_by") WHERE "products"."submitted_by" is not null;--> statement-breakpoint
CREATE INDEX "recall_barcodes_by_recall" ON "recall_barcodes" USING btree ("recall_id");--> statement-breakpoint
CREATE INDEX "scans_by_user" ON "scans" USING btree ("user_id","scanned_at");--> statement-breakpoint
CREATE INDEX "scans_by_barcode" ON "scans" USING btree ("barcode","user_id");--> statement-breakpoint
CREATE INDEX "shares_by_user" ON "shares" USING btree ("user_id");