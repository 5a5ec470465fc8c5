export const LANGUAGES = ['en', 'af'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_POLICIES = ['per_child', ...LANGUAGES] as const;

export const PLANS = ['trial', 'standard', 'professional'] as const;
export type Plan = (typeof PLANS)[number];

export const STAFF_ROLES = ['principal', 'teacher'] as const;
export const ALL_ROLES = [...STAFF_ROLES, 'parent'] as const;
export type Role = (typeof ALL_ROLES)[number];

export const USER_STATUSES = ['invited', 'active', 'deactivated'] as const;

export const AGE_BANDS = ['0-18m', '18-36m', '3-4y', '4-5y', '5-6y', 'grade_r'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const CHILD_STATUSES = ['active', 'archived'] as const;

export const GUARDIAN_RELATIONS = ['mother', 'father', 'grandparent', 'guardian'] as const;
export type GuardianRelation = (typeof GUARDIAN_RELATIONS)[number];

/** Of a pickup person or an emergency contact. */
export const CONTACT_RELATIONS = [
  ...GUARDIAN_RELATIONS,
  'aunt_or_uncle',
  'sibling',
  'nanny',
  'driver',
  'friend',
  'other',
] as const;
export const PICKUP_METHODS = ['scan', 'lookup'] as const;
export const PICKUP_REFUSAL_REASONS = ['unknown_code', 'inactive_code', 'child_archived', 'staff_required'] as const;

export const FRAMEWORKS = ['elda', 'grade_r', 'custom'] as const;

export const RATINGS = ['not_yet', 'emerging', 'achieved'] as const;
export type Rating = (typeof RATINGS)[number];

export const REPORT_TYPES = ['assessment', 'incident', 'baby_report'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_STATUSES = ['draft', 'submitted', 'returned', 'approved', 'acknowledged'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const ATTENDANCE_STATUSES = ['present', 'late', 'absent'] as const;
export const ABSENCE_REASONS = ['sick', 'appointment', 'family', 'holiday', 'transport', 'other'] as const;
export const CLOSURE_TYPES = ['closure', 'public_holiday'] as const;

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

export const SIGNERS = ['teacher', 'witness', 'parent'] as const;

export const CLOCK_METHODS = ['barcode', 'pin', 'code', 'manual'] as const;
export const LEAVE_TYPES = ['annual', 'sick', 'family'] as const;
export const LEAVE_STATUSES = ['pending', 'approved', 'declined', 'cancelled'] as const;
