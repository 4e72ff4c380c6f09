CREATE TABLE "ai_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"requests" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_usage" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "ai_usage" ADD CONSTRAINT "ai_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_rows_only" ON "ai_usage" AS PERMISSIVE FOR ALL TO public USING ("ai_usage"."user_id" = (select nullif(current_setting('midfoot.user_id', true), '')::uuid));