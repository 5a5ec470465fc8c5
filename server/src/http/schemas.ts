import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { AGE_BANDS, ALL_ROLES, GUARDIAN_RELATIONS, LANGUAGES, USER_STATUSES } from '../lib/enums.ts';
import { hasValidLuhnChecksum } from '../lib/luhn.ts';

export const idSchema = z.uuid().toLowerCase();
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });
export const userStatusSchema = z.enum(USER_STATUSES).meta({ id: 'UserStatus' });
export const ageBandSchema = z.enum(AGE_BANDS).meta({ id: 'AgeBand' });
export const relationSchema = z.enum(GUARDIAN_RELATIONS).meta({ id: 'GuardianRelation' });
export const yearSchema = z.int().min(2000).max(2100);
export const termSchema = z.int().min(1).max(4);
export const dateSchema = z.iso.date().refine((date) => date >= '1900' && date < '2101', 'invalid');

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);
export const timeSchema = z.iso.time({ precision: -1 });

/** For responses: JSON serialises the `Date` as ISO 8601. */
export const instantSchema = z.date().meta({ format: 'date-time' });

/** Trimmed text in NFC. PostgreSQL cannot store the NUL character, nor an unpaired surrogate in `jsonb`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .normalize('NFC')
    .overwrite((text) => text.replace(/\p{Surrogate}/gu, '\uFFFD'))
    .refine((text) => !text.includes('\0'), 'invalid');
}

/** A field that can be omitted, or cleared with null or an empty string. */
export function createClearableSchema(
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return schema
    .transform((text) => (text === '' ? null : text))
    .nullable()
    .optional();
}

export const nameSchema = createTextSchema(100)
  .min(1, 'required')
  .overwrite((name) => name.replace(/\s+/g, ' '));

export const emailSchema = z.string().trim().toLowerCase().max(254).regex(z.regexes.email, 'invalid_email');

export const newPasswordSchema = z.string().min(8, 'password_too_short').max(200);

/** Normalises to E.164. A number without a country code is South African. An empty string passes unchanged. */
export const phoneSchema = createTextSchema(30).transform((text, context) => {
  const phoneNumber = parsePhoneNumberFromString(text, 'ZA');
  // libphonenumber-js also accepts South Africa's short service numbers, which here are typing errors.
  const isValid = phoneNumber?.isValid() && (phoneNumber.country !== 'ZA' || phoneNumber.nationalNumber.length === 9);
  if (text !== '' && !isValid) context.addIssue('invalid_phone');
  return phoneNumber?.number ?? '';
});

/** A South African ID number, or a passport or permit number. */
export const idNumberSchema = createTextSchema(30)
  .overwrite((text) => text.replace(/\s/g, ''))
  .refine((text) => !/^\d{13}$/.test(text) || hasValidLuhnChecksum(text), 'invalid_id_number');

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

/** The body of a PATCH request: any of the fields of `shape`, and at least one. */
export function createPatchSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<{ -readonly [Key in keyof Shape]: z.ZodOptional<Shape[Key]> }> {
  return z
    .object(shape)
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'Expected at least one field');
}
