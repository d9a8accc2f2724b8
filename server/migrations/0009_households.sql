ALTER TABLE "list_items"
	ADD COLUMN "note" text DEFAULT '' NOT NULL,
	ADD COLUMN "aisle" text,
	ADD COLUMN "ticked_by" text,
	ADD COLUMN "asked_at" timestamp (3) with time zone,
	ADD COLUMN "merged_into" text,
	ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "list_items_by_version" ON "list_items" ("user_id", "version");--> statement-breakpoint
CREATE TABLE "household_members" (
	"user_id" uuid PRIMARY KEY REFERENCES "users" ("id") ON DELETE cascade,
	"household_id" uuid NOT NULL,
	"colour" text NOT NULL,
	CONSTRAINT "household_members_colour" UNIQUE ("household_id", "colour")
);--> statement-breakpoint
CREATE TABLE "household_invitations" (
	"token_hash" text PRIMARY KEY,
	"invited_by" uuid NOT NULL REFERENCES "household_members" ("user_id") ON DELETE cascade,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used" boolean DEFAULT false NOT NULL
);--> statement-breakpoint
CREATE INDEX "household_invitations_by_member" ON "household_invitations" ("invited_by");
