CREATE TABLE "rollover_moves" (
	"school_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"from_class_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "rollover_moves_child_id_from_class_id_pk" PRIMARY KEY("child_id","from_class_id")
);
--> statement-breakpoint
CREATE TABLE "rollovers" (
	"school_id" uuid NOT NULL,
	"from_year" integer NOT NULL,
	"date" date NOT NULL,
	"moved_count" integer NOT NULL,
	"archived_count" integer NOT NULL,
	CONSTRAINT "rollovers_school_id_from_year_pk" PRIMARY KEY("school_id","from_year")
);
--> statement-breakpoint
ALTER TABLE "rollover_moves" ADD CONSTRAINT "rollover_moves_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rollover_moves" ADD CONSTRAINT "rollover_moves_child_fk" FOREIGN KEY ("school_id","child_id") REFERENCES "public"."children"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rollover_moves" ADD CONSTRAINT "rollover_moves_class_fk" FOREIGN KEY ("school_id","from_class_id") REFERENCES "public"."classes"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rollovers" ADD CONSTRAINT "rollovers_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rollover_moves_date_index" ON "rollover_moves" USING btree ("school_id","date");