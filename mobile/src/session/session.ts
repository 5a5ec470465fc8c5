import { jwtDecode } from 'jwt-decode';

import { getAccount } from '@/api/endpoints/account';
import { renewAccessToken } from '@/api/endpoints/auth';
import { renewKioskToken } from '@/api/endpoints/kiosks';
import type { DeviceServices } from '@/device/device-services';
import { getCurrentTime } from '@/lib/clock';
import { ACCOUNT_QUERY_KEY, queryClient } from '@/lib/query-client';
import { clearQueryCache, openQueryCache } from '@/lib/query-persistence';
import { outbox } from '@/outbox/outbox';
import { useSessionStore } from '@/store/session';

const TOKEN_STORAGE_KEY = 'accessToken';
const RENEWAL_AGE_SECONDS = 24 * 60 * 60;

function decodeToken(token: string): { sub: string; iat: number; isKiosk?: true } {
  return jwtDecode(token);
}

async function openUserData(token: string): Promise<void> {
  const userId = decodeToken(token).sub;
  await openQueryCache(userId);
  await outbox.open(userId);
}

export async function saveToken({ secureStorage }: DeviceServices, token: string): Promise<void> {
  useSessionStore.setState({ token });
  await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
}

/** Resumes the stored session. With a cached account it sends no request, so it also works offline. */
export async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  const token = await secureStorage.getItem(TOKEN_STORAGE_KEY);
  if (!token) return;
  if (decodeToken(token).isKiosk) {
    useSessionStore.setState({ token, isKiosk: true });
    return;
  }
  await openUserData(token);
  useSessionStore.setState({ token });
  // The account's role decides which routes exist, so a link can be opened only once it is known.
  await queryClient
    .query({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => getAccount(), staleTime: 'static', retry: false })
    .catch(() => undefined);
}

/** Deletes the token and all cached data. Unsent outbox entries stay for the same user's next sign-in. */
export async function endSession(deviceServices: DeviceServices): Promise<void> {
  outbox.close();
  useSessionStore.setState({ token: null, isKiosk: false, isTokenRejected: false });
  await Promise.all([
    deviceServices.secureStorage.deleteItem(TOKEN_STORAGE_KEY),
    deviceServices.deleteDownloads(),
    clearQueryCache(),
  ]);
}

export async function startSession(deviceServices: DeviceServices, token: string): Promise<void> {
  const account = await getAccount(token);
  // An invite or reset link can be opened while someone else is signed in.
  if (useSessionStore.getState().token) await endSession(deviceServices);
  await openUserData(token);
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  await saveToken(deviceServices, token);
}

/** Replaces the principal's token with a kiosk's and deletes their cached data. A kiosk stores no data of its own. */
export async function startKioskSession(deviceServices: DeviceServices, token: string): Promise<void> {
  // Stored before the kiosk is shown, so that a restart can never resume the principal's session.
  await deviceServices.secureStorage.setItem(TOKEN_STORAGE_KEY, token);
  outbox.close();
  useSessionStore.setState({ token, isKiosk: true });
  await Promise.all([deviceServices.deleteDownloads(), clearQueryCache()]);
}

/** Renews daily, so that a phone has nearly the token's whole lifetime left when it goes offline. */
export async function renewTokenIfDue(deviceServices: DeviceServices): Promise<void> {
  const { token, isKiosk } = useSessionStore.getState();
  if (!token || getCurrentTime().getTime() / 1000 - decodeToken(token).iat < RENEWAL_AGE_SECONDS) return;
  const renewed = await (isKiosk ? renewKioskToken() : renewAccessToken());
  if (useSessionStore.getState().token === token) await saveToken(deviceServices, renewed.token);
}
