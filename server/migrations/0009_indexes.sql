DROP INDEX "reports_status_index";--> statement-breakpoint
DROP INDEX "reports_child_index";--> statement-breakpoint
CREATE INDEX "skill_ratings_school_index" ON "skill_ratings" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "clock_corrections_author_index" ON "clock_corrections" USING btree ("school_id","author_id");--> statement-breakpoint
CREATE INDEX "emergency_contacts_user_index" ON "emergency_contacts" USING btree ("school_id","guardian_id");--> statement-breakpoint
CREATE INDEX "notifications_school_index" ON "notifications" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "observations_author_index" ON "observations" USING btree ("school_id","author_id");--> statement-breakpoint
CREATE INDEX "photo_consents_user_index" ON "photo_consents" USING btree ("school_id","user_id");--> statement-breakpoint
CREATE INDEX "pickup_people_user_index" ON "pickup_people" USING btree ("school_id","guardian_id");--> statement-breakpoint
CREATE INDEX "pickup_refusals_person_index" ON "pickup_refusals" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "report_pdfs_school_index" ON "report_pdfs" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "reports_status_index" ON "reports" USING btree ("school_id","status","report_type");--> statement-breakpoint
CREATE INDEX "reports_child_index" ON "reports" USING btree ("child_id","report_type","sequence_number");