import { sendRequest } from '../request';
import type { NewRollover, Rollover, RolloverPreview } from '../types';

export function previewRollover(): Promise<RolloverPreview> {
  return sendRequest('get', '/rollovers/preview', {});
}

export function runRollover(body: NewRollover): Promise<Rollover> {
  return sendRequest('post', '/rollovers', { body });
}
