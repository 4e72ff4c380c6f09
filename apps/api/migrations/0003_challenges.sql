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
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "challenge_entries_by_value" ON "challenge_entries" USING btree ("challenge_id","value" DESC NULLS FIRST,"display_name");--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "challenge_entries" AS PERMISSIVE FOR ALL TO public USING ("challenge_entries"."user_id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "anyone_may_count" ON "challenge_tallies" AS PERMISSIVE FOR SELECT TO public USING (true);