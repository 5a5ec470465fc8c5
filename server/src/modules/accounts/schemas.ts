import { z } from 'zod';

import {
  createClearableSchema,
  createPatchSchema,
  dateSchema,
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  newPasswordSchema,
  phoneSchema,
  roleSchema,
} from '../../http/schemas.ts';

const passwordSchema = z.string().min(1, 'required').max(200);

export const linkTokenSchema = z.string().min(1).max(200);

export const accessTokenSchema = z.object({ token: z.string() }).meta({ id: 'AccessToken' });

export const registrationSchema = z
  .object({
    schoolName: nameSchema,
    name: nameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    language: languageSchema,
  })
  .meta({ id: 'Registration' });
export type Registration = z.output<typeof registrationSchema>;

export const credentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema, schoolId: idSchema.optional() })
  .meta({ id: 'Credentials' });
export type Credentials = z.output<typeof credentialsSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z
  .object({ resetToken: linkTokenSchema, password: newPasswordSchema })
  .meta({ id: 'PasswordReset' });

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, password: newPasswordSchema })
  .meta({ id: 'PasswordChange' });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    language: languageSchema,
    classId: idSchema.nullable(),
    schoolName: z.string(),
    isGuardian: z.boolean(),
    hasProfessionalFeatures: z.boolean(),
    babyAddon: z.boolean(),
    /** Set while the school is closed. */
    schoolErasureDate: dateSchema.nullable(),
  })
  .meta({ id: 'Account' });
export type Account = z.output<typeof accountSchema>;

export const accountChangesSchema = createPatchSchema({
  name: nameSchema,
  phone: createClearableSchema(phoneSchema),
  language: languageSchema,
}).meta({ id: 'AccountChanges' });
export type AccountChanges = z.output<typeof accountChangesSchema>;
