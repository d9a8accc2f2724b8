ALTER TABLE "products"
	DROP COLUMN "source",
	ADD COLUMN "console_facts" jsonb,
	ADD COLUMN "console_authors" jsonb,
	ADD COLUMN "shopper_facts" jsonb,
	ADD COLUMN "photo_layer" text,
	ADD COLUMN "changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL;
--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "thumbnail" bytea, ADD COLUMN "source_digest" text;
--> statement-breakpoint
UPDATE "products"
	SET "photo_layer" = CASE WHEN "supplied_facts" ->> 'credit' = 'shopper' THEN 'shopper' ELSE 'supplied' END
	WHERE "photo_digest" IS NOT NULL;
--> statement-breakpoint
UPDATE "products" SET "shopper_facts" = "supplied_facts", "supplied_facts" = NULL
	WHERE "status" = 'verified' AND "supplied_facts" ->> 'credit' = 'shopper';
--> statement-breakpoint
CREATE TABLE "removed_products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"console_facts" jsonb,
	"console_authors" jsonb,
	"supplied_facts" jsonb,
	"open_facts" jsonb,
	"shopper_facts" jsonb,
	"photo_digest" text,
	"photo_layer" text,
	"jpeg" bytea,
	"removed_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE FUNCTION "product_facts"(p "products") RETURNS jsonb LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
	SELECT CASE WHEN p.console_facts IS NULL AND p.supplied_facts IS NULL AND p.shopper_facts IS NULL
			AND NOT p.open_facts ? 'fallback' THEN p.open_facts
		ELSE jsonb_strip_nulls(coalesce(p.open_facts -> 'fallback', '{}')
			|| coalesce(p.supplied_facts -> 'fallback', '{}') || coalesce(p.console_facts -> 'fallback', '{}')
			|| coalesce(p.shopper_facts, '{}') || coalesce(p.open_facts, '{}')
			|| coalesce(p.supplied_facts, '{}') || coalesce(p.console_facts, '{}')) END
$$;
--> statement-breakpoint
CREATE FUNCTION "set_changed_at"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.changed_at = now();
	RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "products_changed_at" BEFORE UPDATE ON "products" FOR EACH ROW EXECUTE FUNCTION "set_changed_at"();
