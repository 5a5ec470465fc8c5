CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deletion_requests_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"request_date" date NOT NULL,
	"due_date" date NOT NULL,
	"completion_date" date,
	CONSTRAINT "deletion_requests_user_key" UNIQUE("user_id"),
	CONSTRAINT "deletion_requests_tenant_key" UNIQUE("school_id","id")
);
--> statement-breakpoint
CREATE TABLE "retained_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"subject_name" text NOT NULL,
	"category" text NOT NULL,
	"file_name" text NOT NULL,
	"storage_key" text NOT NULL,
	"report_id" uuid,
	"excluded_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"purge_date" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ALTER COLUMN "actor_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "schools" ADD COLUMN "erasure_date" date;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_fk" FOREIGN KEY ("school_id","user_id") REFERENCES "public"."users"("school_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_files" ADD CONSTRAINT "retained_files_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_files" ADD CONSTRAINT "retained_files_request_fk" FOREIGN KEY ("school_id","request_id") REFERENCES "public"."deletion_requests"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "retained_files_request_index" ON "retained_files" USING btree ("school_id","request_id");--> statement-breakpoint
CREATE INDEX "retained_files_report_index" ON "retained_files" USING btree ("report_id");