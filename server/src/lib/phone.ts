import { parsePhoneNumberWithError } from 'libphonenumber-js';

/** Formats a stored E.164 `phone`: national format for South Africa, international format otherwise. */
export function formatPhone(phone: string | null): string | null {
  if (!phone) return null;
  const phoneNumber = parsePhoneNumberWithError(phone);
  return phoneNumber.country === 'ZA' ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
