ALTER TABLE "ratings" ADD COLUMN "counted" boolean DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX "ratings_by_barcode" ON "ratings" ("barcode");--> statement-breakpoint
ALTER TABLE "scores" ADD COLUMN "criterion_totals" jsonb DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "scores" SET "criterion_totals" = totals.value
FROM (
  SELECT barcode, jsonb_object_agg(key, jsonb_build_object('voteCount', votes, 'stars', stars)) AS value
  FROM (
    SELECT barcode, key, count(*) AS votes, sum(value::int) AS stars
    FROM "ratings", jsonb_each_text(criteria) WHERE points IS NOT NULL GROUP BY barcode, key
  ) by_criterion GROUP BY barcode
) totals WHERE totals.barcode = "scores"."barcode";--> statement-breakpoint
ALTER TABLE "users"
  ADD COLUMN "scan_days" smallint DEFAULT 0 NOT NULL,
  ADD COLUMN "last_scan_day" date,
  ADD COLUMN "write_count" bigint DEFAULT 0 NOT NULL,
  ADD COLUMN "last_revision" bigint DEFAULT -1 NOT NULL;--> statement-breakpoint
UPDATE "users" SET
  ("scan_days", "last_scan_day") = (
    SELECT least(3, count(DISTINCT day)), max(day)
    FROM (
      SELECT (greatest(scanned_at, "users"."created_at") AT TIME ZONE 'Europe/Paris')::date AS day
      FROM "scans" WHERE user_id = "users"."id"
    ) days),
  "last_revision" = greatest(
    "settings_revision",
    (SELECT max(revision) FROM "list_items" WHERE user_id = "users"."id"),
    (SELECT max(revision) FROM "ratings" WHERE user_id = "users"."id"));--> statement-breakpoint
UPDATE "scans" SET "feeds_latest" = false
FROM (
  SELECT user_id, barcode, row_number() OVER (PARTITION BY user_id ORDER BY max(scanned_at) DESC) AS place
  FROM "scans" WHERE feeds_latest AND scanned_at > now() - interval '7 days' GROUP BY user_id, barcode
) recent
WHERE recent.place > 5 AND recent.user_id = "scans"."user_id" AND recent.barcode = "scans"."barcode";--> statement-breakpoint
DELETE FROM "latest_scans";--> statement-breakpoint
INSERT INTO "latest_scans" ("barcode", "scanned_at")
SELECT barcode, max(scanned_at) FROM "scans"
WHERE feeds_latest AND scanned_at > now() - interval '7 days' GROUP BY barcode;--> statement-breakpoint
CREATE TABLE "database_origin" (
  "id" boolean PRIMARY KEY DEFAULT true,
  "fingerprint" text NOT NULL
);--> statement-breakpoint
CREATE TABLE "health_check" (
  "id" boolean PRIMARY KEY DEFAULT true,
  "checked_at" timestamp (3) with time zone NOT NULL
);
