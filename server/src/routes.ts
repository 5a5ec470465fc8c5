import type { Dependencies } from './dependencies.ts';
import { ApiRouter } from './http/api-router.ts';
import { createAuthenticator } from './http/authentication.ts';
import { registerAccountRoutes } from './modules/accounts/routes.ts';
import { registerAiRoutes } from './modules/ai/routes.ts';
import { registerApprovalQueueRoutes } from './modules/approval-queue/routes.ts';
import { registerAssessmentRoutes } from './modules/assessments/routes.ts';
import { registerAttendanceRoutes } from './modules/attendance/routes.ts';
import { registerAuditRoutes } from './modules/audit/routes.ts';
import { registerBabyReportRoutes } from './modules/baby-reports/routes.ts';
import { registerCalendarRoutes } from './modules/calendar/routes.ts';
import { registerChildRoutes } from './modules/children/routes.ts';
import { registerClassListRoutes } from './modules/class-lists/routes.ts';
import { registerClassRoutes } from './modules/classes/routes.ts';
import { registerConsentRoutes } from './modules/consents/routes.ts';
import { registerDeletionRequestRoutes } from './modules/deletion-requests/routes.ts';
import { registerEmergencyRoutes } from './modules/emergency/routes.ts';
import { registerExportRoutes } from './modules/exports/routes.ts';
import { registerGuardianRoutes } from './modules/guardians/routes.ts';
import { registerHealthRoutes } from './modules/health/routes.ts';
import { registerHomeRoutes } from './modules/home/routes.ts';
import { registerIncidentRoutes } from './modules/incidents/routes.ts';
import { registerInviteRoutes } from './modules/invites/routes.ts';
import { registerKioskRoutes } from './modules/kiosks/routes.ts';
import { registerLeaveRoutes } from './modules/leave/routes.ts';
import { registerLinkRoutes } from './modules/links/routes.ts';
import { registerMediaRoutes } from './modules/media/routes.ts';
import { registerNotificationRoutes } from './modules/notifications/routes.ts';
import { registerObservationRoutes } from './modules/observations/routes.ts';
import { registerPickupPeopleRoutes } from './modules/pickup-people/routes.ts';
import { registerPickupRoutes } from './modules/pickups/routes.ts';
import { registerQualificationRoutes } from './modules/qualifications/routes.ts';
import { registerRatioRoutes } from './modules/ratios/routes.ts';
import { registerRedFlagRoutes } from './modules/red-flags/routes.ts';
import { registerReportRoutes } from './modules/reports/routes.ts';
import { registerRolloverRoutes } from './modules/rollovers/routes.ts';
import { registerScheduleRoutes } from './modules/schedule/routes.ts';
import { registerSchoolRoutes } from './modules/schools/routes.ts';
import { registerSkillRoutes } from './modules/skills/routes.ts';
import { registerStaffRoutes } from './modules/staff/routes.ts';
import { registerTemplateRoutes } from './modules/templates/routes.ts';
import { registerTimekeepingRoutes } from './modules/timekeeping/routes.ts';

const ROUTE_REGISTRARS = [
  registerAccountRoutes,
  registerAiRoutes,
  registerApprovalQueueRoutes,
  registerAssessmentRoutes,
  registerAttendanceRoutes,
  registerAuditRoutes,
  registerCalendarRoutes,
  registerBabyReportRoutes,
  registerChildRoutes,
  registerClassListRoutes,
  registerClassRoutes,
  registerConsentRoutes,
  registerDeletionRequestRoutes,
  registerEmergencyRoutes,
  registerExportRoutes,
  registerGuardianRoutes,
  registerHealthRoutes,
  registerHomeRoutes,
  registerIncidentRoutes,
  registerInviteRoutes,
  registerKioskRoutes,
  registerLeaveRoutes,
  registerLinkRoutes,
  registerMediaRoutes,
  registerNotificationRoutes,
  registerObservationRoutes,
  registerPickupPeopleRoutes,
  registerPickupRoutes,
  registerRedFlagRoutes,
  registerQualificationRoutes,
  registerRatioRoutes,
  registerReportRoutes,
  registerScheduleRoutes,
  registerRolloverRoutes,
  registerSchoolRoutes,
  registerSkillRoutes,
  registerStaffRoutes,
  registerTemplateRoutes,
  registerTimekeepingRoutes,
];

export function createApiRouter(dependencies: Dependencies): ApiRouter {
  const router = new ApiRouter(createAuthenticator(dependencies), dependencies.clock);
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(router, dependencies);
  return router;
}
