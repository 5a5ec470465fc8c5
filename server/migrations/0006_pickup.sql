CREATE TABLE "custody_notes" (
	"child_id" uuid PRIMARY KEY NOT NULL,
	"school_id" uuid NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "emergency_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"guardian_id" uuid,
	"name" text NOT NULL,
	"relation" text NOT NULL,
	"phone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pickup_people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"guardian_id" uuid,
	"is_guardian" boolean DEFAULT false NOT NULL,
	"name" text,
	"relation" text DEFAULT 'other' NOT NULL,
	"phone" text,
	"id_number" text,
	"photo_media_id" uuid,
	"qr_token" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pickup_people_photo_key" UNIQUE("photo_media_id"),
	CONSTRAINT "pickup_people_token_key" UNIQUE("qr_token")
);
--> statement-breakpoint
CREATE TABLE "pickup_refusals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"child_id" uuid,
	"person_id" uuid,
	"person_name" text,
	"method" text NOT NULL,
	"staff_id" uuid,
	"kiosk_name" text,
	"date" date NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pickups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"person_id" uuid,
	"person_name" text NOT NULL,
	"method" text NOT NULL,
	"staff_id" uuid,
	"kiosk_name" text,
	"date" date NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"voided_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "conditions" text;--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "doctor_name" text;--> statement-breakpoint
ALTER TABLE "children" ADD COLUMN "doctor_phone" text;--> statement-breakpoint
ALTER TABLE "custody_notes" ADD CONSTRAINT "custody_notes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custody_notes" ADD CONSTRAINT "custody_notes_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_contacts" ADD CONSTRAINT "emergency_contacts_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_contacts" ADD CONSTRAINT "emergency_contacts_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_contacts" ADD CONSTRAINT "emergency_contacts_user_fk" FOREIGN KEY ("school_id","guardian_id") REFERENCES "public"."users"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_people" ADD CONSTRAINT "pickup_people_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_people" ADD CONSTRAINT "pickup_people_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_people" ADD CONSTRAINT "pickup_people_user_fk" FOREIGN KEY ("school_id","guardian_id") REFERENCES "public"."users"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_people" ADD CONSTRAINT "pickup_people_media_fk" FOREIGN KEY ("school_id","photo_media_id") REFERENCES "public"."media"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_refusals" ADD CONSTRAINT "pickup_refusals_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_refusals" ADD CONSTRAINT "pickup_refusals_person_id_pickup_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."pickup_people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_refusals" ADD CONSTRAINT "pickup_refusals_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickup_refusals" ADD CONSTRAINT "pickup_refusals_user_fk" FOREIGN KEY ("school_id","staff_id") REFERENCES "public"."users"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_person_id_pickup_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."pickup_people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_user_fk" FOREIGN KEY ("school_id","staff_id") REFERENCES "public"."users"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "emergency_contacts_child_index" ON "emergency_contacts" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "pickup_people_child_index" ON "pickup_people" USING btree ("child_id");--> statement-breakpoint
CREATE UNIQUE INDEX "pickup_people_guardian_key" ON "pickup_people" USING btree ("guardian_id","child_id") WHERE is_guardian;--> statement-breakpoint
CREATE INDEX "pickup_refusals_date_index" ON "pickup_refusals" USING btree ("school_id","date");--> statement-breakpoint
CREATE INDEX "pickups_date_index" ON "pickups" USING btree ("school_id","date");--> statement-breakpoint
CREATE INDEX "pickups_child_index" ON "pickups" USING btree ("child_id","date");--> statement-breakpoint
CREATE INDEX "pickups_person_index" ON "pickups" USING btree ("person_id");