CREATE TABLE "search_entries" (
	"barcode" text COLLATE "C" PRIMARY KEY NOT NULL,
	"rank" integer NOT NULL,
	"name" text NOT NULL,
	"words" tsvector NOT NULL
);
--> statement-breakpoint
CREATE INDEX "search_entries_by_word" ON "search_entries" USING gin ("words");
--> statement-breakpoint
CREATE INDEX "search_entries_by_rank" ON "search_entries" ("rank" DESC, "barcode") INCLUDE ("words");
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text COLLATE "C" PRIMARY KEY NOT NULL,
	"products" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_queue" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (CACHE 1000),
	"barcode" text NOT NULL
);
--> statement-breakpoint
CREATE FUNCTION "queue_products_for_search"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO search_queue (barcode) SELECT barcode FROM changed;
	RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "search_added_products" AFTER INSERT ON "products"
	REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION "queue_products_for_search"();
--> statement-breakpoint
CREATE TRIGGER "search_edited_products" AFTER UPDATE ON "products"
	REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION "queue_products_for_search"();
--> statement-breakpoint
CREATE TRIGGER "search_removed_products" AFTER DELETE ON "products"
	REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION "queue_products_for_search"();
--> statement-breakpoint
CREATE FUNCTION "queue_maker_for_search"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO search_queue (barcode) SELECT barcode FROM products WHERE maker_id = NEW.id;
	RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "search_renamed_makers" AFTER UPDATE OF "name" ON "makers"
	FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION "queue_maker_for_search"();
--> statement-breakpoint
INSERT INTO "search_queue" ("barcode") SELECT "barcode" FROM "products";
