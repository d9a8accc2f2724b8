ALTER TABLE "submissions"
	ADD COLUMN "maker_id" uuid CONSTRAINT "submissions_maker_id_makers_id_fk" REFERENCES "makers"("id") ON DELETE cascade,
	ADD COLUMN "approved_at" timestamp (3) with time zone;--> statement-breakpoint
DROP INDEX "submissions_by_shopper";--> statement-breakpoint
CREATE INDEX "submissions_by_shopper" ON "submissions" ("user_id", "barcode");--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_once" ON "submissions" ("barcode", "kind", "user_id") WHERE "kind" <> 'report';--> statement-breakpoint
ALTER TABLE "representatives"
	ADD COLUMN "message_mails" boolean DEFAULT true NOT NULL,
	ADD COLUMN "message_mailed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes"
	ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	ADD COLUMN "purpose" text DEFAULT 'console' NOT NULL,
	ADD COLUMN "requester" text DEFAULT '' NOT NULL,
	ADD COLUMN "guesses_by" jsonb DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_email" ON "sign_in_codes" ("email");
