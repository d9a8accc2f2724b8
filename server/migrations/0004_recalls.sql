ALTER TABLE "recalls"
  ADD COLUMN "products_version" integer DEFAULT -1 NOT NULL,
  ADD COLUMN "digest" text,
  ADD COLUMN "start_date" text GENERATED ALWAYS AS (notice ->> 'startDate') STORED NOT NULL,
  ADD COLUMN "search_words" tsvector DEFAULT '' NOT NULL,
  ADD COLUMN "change_number" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Stored notices can be found by their title until the feed is read again.
UPDATE "recalls" SET "search_words" = array_to_tsvector(array_remove(regexp_split_to_array(
  replace(lower(translate(left(notice ->> 'title', 1000), 'àâäçéèêëîïôöùûüÿñÀÂÄÇÉÈÊËÎÏÔÖÙÛÜŒ', 'aaaceeeeiioouuuynaaaceeeeiioouuuœ')), 'œ', 'oe'),
  '[^a-z0-9]+'), ''));--> statement-breakpoint
CREATE INDEX "recalls_by_date" ON "recalls" USING btree ("start_date", "id");--> statement-breakpoint
CREATE INDEX "recalls_by_change" ON "recalls" USING btree ("change_number", "id");--> statement-breakpoint
CREATE INDEX "recalls_by_word" ON "recalls" USING gin ("search_words");--> statement-breakpoint
ALTER TABLE "recall_feed"
  ADD COLUMN "barcode_count" integer DEFAULT 0 NOT NULL,
  ADD COLUMN "list_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
-- The feed is read at once, to repair notices. That read is judged against the feed's share of the stored barcodes.
UPDATE "recall_feed" SET "next_read_at" = NULL,
  "barcode_count" = (SELECT count(*) FROM "recall_barcodes") * "notice_count" / greatest((SELECT count(*) FROM "recalls"), 1);--> statement-breakpoint
ALTER TABLE "alerts"
  ADD COLUMN "outcome" text,
  ADD COLUMN "outcome_revision" bigint DEFAULT -1 NOT NULL;
