import { revalidateResource, sendRequest } from '../request';
import type { AccessToken, ClockConfirmation, ClockCredentials, KioskOverview, KioskState } from '../types';

export function getKioskOverview(): Promise<KioskOverview> {
  return sendRequest('get', '/kiosks', {});
}

export function startKiosk(name: string): Promise<AccessToken> {
  return sendRequest('post', '/kiosks', { body: { name } });
}

export function revokeKiosk(kioskId: string): Promise<void> {
  return sendRequest('delete', '/kiosks/{kioskId}', { path: { kioskId } });
}

export function getKioskState(): Promise<KioskState> {
  return revalidateResource('/kiosk', {});
}

export function submitClockEvent(body: ClockCredentials): Promise<ClockConfirmation> {
  return sendRequest('post', '/kiosk/clock-events', { body });
}

export function renewKioskToken(): Promise<AccessToken> {
  return sendRequest('post', '/kiosk/renew', {});
}

export function exitKiosk(pin: string): Promise<void> {
  return sendRequest('post', '/kiosk/exit', { body: { pin } });
}
