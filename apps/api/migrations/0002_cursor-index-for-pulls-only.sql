DROP INDEX "records_by_cursor";--> statement-breakpoint
CREATE INDEX "records_by_cursor" ON "records" USING btree ("user_id","cursor") WHERE "records"."cursor" > 0;