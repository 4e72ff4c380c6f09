CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "attempts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token" text,
	"refresh_token_expires_at" timestamp with time zone,
	"id_token" text,
	"scope" text
);
--> statement-breakpoint
ALTER TABLE "credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"image" text,
	"sync_head" bigint DEFAULT 0 NOT NULL,
	"record_bytes" bigint DEFAULT 0 NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"deleting_since" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "verifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ai_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"requests" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_usage" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "challenge_entries" (
	"user_id" uuid NOT NULL,
	"challenge_id" text NOT NULL,
	"display_name" text NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "challenge_entries_user_id_challenge_id_pk" PRIMARY KEY("user_id","challenge_id")
);
--> statement-breakpoint
ALTER TABLE "challenge_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "challenge_tallies" (
	"challenge_id" text NOT NULL,
	"whole_value" double precision NOT NULL,
	"members" integer NOT NULL,
	CONSTRAINT "challenge_tallies_challenge_id_whole_value_pk" PRIMARY KEY("challenge_id","whole_value")
);
--> statement-breakpoint
ALTER TABLE "challenge_tallies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"path" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"format" text NOT NULL,
	"bytes" bigint NOT NULL,
	"duration_sec" double precision,
	"part_of" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"cursor" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"data" jsonb,
	"day" text,
	"media_paths" text[],
	"bytes" integer NOT NULL,
	CONSTRAINT "records_user_id_type_id_pk" PRIMARY KEY("user_id","type","id")
);
--> statement-breakpoint
ALTER TABLE "records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_usage" ADD CONSTRAINT "ai_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_by_user" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "challenge_entries_by_value" ON "challenge_entries" USING btree ("challenge_id","value" DESC NULLS FIRST,"display_name");--> statement-breakpoint
CREATE INDEX "media_by_user" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "records_by_cursor" ON "records" USING btree ("user_id","cursor") WHERE "records"."cursor" > 0;--> statement-breakpoint
CREATE INDEX "records_by_day" ON "records" USING btree ("user_id","type","day") WHERE "records"."day" is not null;--> statement-breakpoint
CREATE INDEX "records_with_media" ON "records" USING btree ("user_id") WHERE "records"."media_paths" is not null;--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "users" AS PERMISSIVE FOR ALL TO public USING ("users"."id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "ai_usage" AS PERMISSIVE FOR ALL TO public USING ("ai_usage"."user_id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "challenge_entries" AS PERMISSIVE FOR ALL TO public USING ("challenge_entries"."user_id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "anyone_may_count" ON "challenge_tallies" AS PERMISSIVE FOR SELECT TO public USING (true);--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "media" AS PERMISSIVE FOR ALL TO public USING ("media"."user_id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "records" AS PERMISSIVE FOR ALL TO public USING ("records"."user_id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));