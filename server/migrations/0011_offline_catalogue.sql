CREATE TABLE "offline_parts" (
	"part" integer PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"digest" text NOT NULL,
	"products" integer NOT NULL,
	"stored_bytes" integer NOT NULL,
	"reply" bytea NOT NULL,
	"changed_in" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offline_builds" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"built_at" timestamp (3) with time zone NOT NULL,
	"products" integer NOT NULL,
	"search_revision" integer NOT NULL
);
