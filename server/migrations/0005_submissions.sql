CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"barcode" text,
	"user_id" uuid CONSTRAINT "submissions_user_id_users_id_fk" REFERENCES "users"("id") ON DELETE cascade,
	"content" jsonb NOT NULL,
	"photo_digest" text,
	"jpeg" bytea,
	"submitted_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_by_shopper" ON "submissions" ("user_id", "barcode", "kind");--> statement-breakpoint
CREATE INDEX "submissions_by_time" ON "submissions" ("submitted_at", "id");--> statement-breakpoint
-- Only a rejected submission can have left ratings without a product.
DELETE FROM "ratings" r WHERE NOT EXISTS (SELECT FROM "products" p WHERE p."barcode" = r."barcode");--> statement-breakpoint
DELETE FROM "scores" s WHERE NOT EXISTS (SELECT FROM "products" p WHERE p."barcode" = s."barcode");--> statement-breakpoint
INSERT INTO "submissions" ("kind", "barcode", "user_id", "content", "photo_digest", "jpeg", "submitted_at")
SELECT 'product', p."barcode", p."submitted_by",
	jsonb_build_object(
		'name', p."supplied_facts" ->> 'name',
		'maker', coalesce(p."supplied_facts" ->> 'makerName', ''),
		'kind', coalesce(p."supplied_facts" ->> 'kind', 'food')),
	p."photo_digest", f."jpeg", coalesce(p."submitted_at", now())
FROM "products" p LEFT JOIN "photos" f ON f."barcode" = p."barcode"
WHERE p."status" = 'pending';--> statement-breakpoint
DELETE FROM "products" WHERE "status" = 'pending';--> statement-breakpoint
ALTER TABLE "products" DROP COLUMN "status", DROP COLUMN "submitted_by", DROP COLUMN "submitted_at";
