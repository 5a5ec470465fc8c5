/** Every error code with its HTTP status. The app has a translation for each code. */
export const ERROR_STATUSES = {
  VALIDATION_FAILED: 400,
  IMPORT_COLUMNS_MISSING: 400,
  IMPORT_EMPTY: 400,
  IMPORT_QUOTE_INVALID: 400,
  IMPORT_UNREADABLE: 400,
  LINK_INVALID: 400,
  NO_SPEECH: 400,
  UNSUPPORTED_AUDIO: 400,
  SIGNATURE_BLANK: 400,
  UNSUPPORTED_IMAGE: 400,

  INVALID_CREDENTIALS: 401,
  UNAUTHENTICATED: 401,

  BABY_ADDON_REQUIRED: 403,
  FORBIDDEN: 403,
  PHOTO_CONSENT_REQUIRED: 403,
  INVALID_PIN: 403,
  PLAN_LIMIT: 403,
  PLAN_UPGRADE_REQUIRED: 403,
  SCHOOL_CLOSED: 403,

  NOT_FOUND: 404,

  CHILD_ARCHIVED: 409,
  CHILD_NOT_ENROLLED: 409,
  CHILD_STILL_ENROLLED: 409,
  CLASS_NAME_IN_USE: 409,
  CLASS_NOT_EMPTY: 409,
  COMMENT_LANGUAGE_MISSING: 409,
  DATE_IN_FUTURE: 409,
  EMAIL_IN_USE: 409,
  INCIDENT_INCOMPLETE: 409,
  INVALID_TRANSITION: 409,
  INVITE_NOT_ACCEPTED: 409,
  INVITE_NOT_OPEN: 409,
  LAST_PRINCIPAL: 409,
  LEAVE_BALANCE_EXCEEDED: 409,
  LEAVE_OVERLAP: 409,
  NOT_BABY_CLASS: 409,
  NO_ENTRIES: 409,
  NO_LEAVE_DAYS: 409,
  NO_RATINGS: 409,
  NO_SCHOOL_DAYS: 409,
  PIN_REQUIRED: 409,
  RED_FLAG_EXISTS: 409,
  REPORT_READ_ONLY: 409,
  ROLLOVER_ALREADY_DONE: 409,
  ROLLOVER_NOT_DUE: 409,
  SCHOOL_CHOICE_REQUIRED: 409,
  STAFF_ON_LEAVE: 409,
  TEMPLATE_NAME_IN_USE: 409,
  TEMPLATE_READ_ONLY: 409,

  AUDIO_TOO_LONG: 413,
  IMPORT_TOO_LARGE: 413,
  PAYLOAD_TOO_LARGE: 413,

  AI_LIMIT_REACHED: 429,
  KIOSK_LOCKED: 429,
  RATE_LIMITED: 429,

  INTERNAL_ERROR: 500,

  AI_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The reasons for which one field of a request is invalid. The app shows their translation at that field. */
export const FIELD_ERROR_CODES = [
  'already_used',
  'date_before_birth',
  'date_in_future',
  'date_in_past',
  'date_order',
  'date_outside_year',
  'date_overlap',
  'invalid',
  'invalid_email',
  'invalid_id_number',
  'invalid_phone',
  'invalid_pin',
  'invalid_temperature',
  'invalid_volume',
  'name_mismatch',

  'password_too_short',
  'pin_mismatch',
  'required',
  'time_in_future',
  'time_order',
  'time_recorded',
  'too_long',
  'wrong_password',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export class FieldError extends ApiError {
  constructor(path: string, code: FieldErrorCode, message: string) {
    super('VALIDATION_FAILED', message, { fields: [{ path, code }] });
  }
}

/** Also covers a record that exists but is not visible to the caller. */
export class NotFoundError extends ApiError {
  constructor(parameterName: string, value: string | number) {
    super('NOT_FOUND', `No record found for ${parameterName}=${value}`);
  }
}
