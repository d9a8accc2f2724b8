CREATE TABLE "latest_scans" (
	"barcode" text PRIMARY KEY NOT NULL,
	"scanned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_email_representatives_email_fk";
--> statement-breakpoint
DROP INDEX "scans_by_user";--> statement-breakpoint
ALTER TABLE "list_items" ALTER COLUMN "revision" SET DEFAULT -1;--> statement-breakpoint
ALTER TABLE "ratings" ALTER COLUMN "revision" SET DEFAULT -1;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "settings_revision" SET DEFAULT -1;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "ahead_ms" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "feeds_latest" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "latest_scans_by_time" ON "latest_scans" USING btree ("scanned_at");--> statement-breakpoint
CREATE INDEX "scans_feeding_latest" ON "scans" USING btree ("barcode","scanned_at") WHERE "scans"."feeds_latest";--> statement-breakpoint
CREATE INDEX "scans_by_user" ON "scans" USING btree ("user_id","scanned_at","id") WHERE "scans"."barcode" is not null;