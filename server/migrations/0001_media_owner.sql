ALTER TABLE "media" ADD COLUMN "child_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "uploader_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_fk" FOREIGN KEY ("school_id","uploader_id") REFERENCES "public"."users"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_child_index" ON "media" USING btree ("child_id");