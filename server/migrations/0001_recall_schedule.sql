ALTER TABLE "recall_feed" ADD COLUMN "failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "recall_feed" ADD COLUMN "next_read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "recall_feed" ADD COLUMN "location_hash" text;--> statement-breakpoint
ALTER TABLE "recall_feed" ADD COLUMN "generation" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "recalls" ADD COLUMN "awaits_matching" boolean DEFAULT false NOT NULL;