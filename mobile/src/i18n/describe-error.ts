import { RequestError } from '@/api/request-error';

import { errors } from './en';
import { i18n } from './i18n';

/** Returns the message that the user sees for `error`, in the interface language. */
export function describeError(error: unknown): string {
  // A newer server can send a code that this version of the app does not have.
  if (!(error instanceof RequestError) || !(error.code in errors.codes)) return i18n.t('errors.unexpected');
  const { resource, limit, canUpgrade } = error.details ?? {};
  if (error.code === 'PLAN_LIMIT' && resource) {
    const remedy = canUpgrade ? i18n.t('errors.planLimit.upgrade') : i18n.t(`errors.planLimit.${resource}Remedy`);
    return `${i18n.t(`errors.planLimit.${resource}`, { limit })} ${remedy}`;
  }
  return i18n.t(`errors.codes.${error.code}`);
}
