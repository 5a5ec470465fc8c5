import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';

import type { AudioFile } from '../../adapters/transcriber.ts';
import type { MediaRow } from '../../db/tables/media.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError } from '../../http/errors.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { isStaff } from '../accounts/roles.ts';

export const MAX_AUDIO_BYTES = 15 * 1024 * 1024;
const MAX_DURATION_SECONDS = 5 * 60;

/** The stored content type by detected extension. A recording in a generic MP4 container is detected as `mp4`. */
const CONTENT_TYPES: Partial<Record<string, string>> = {
  m4a: 'audio/mp4',
  mp4: 'audio/mp4',
  wav: 'audio/wav',
  webm: 'audio/webm',
};

/** Returns undefined for a file that is malformed or has a video track. */
async function readDurationSeconds(file: Buffer): Promise<number | undefined> {
  try {
    const { format } = await parseBuffer(file, undefined, { duration: true, skipCovers: true });
    return format.hasVideo ? undefined : format.duration;
  } catch {
    return undefined;
  }
}

/** Reads the type and the duration from the bytes. */
export async function validateAudio(file: Buffer): Promise<AudioFile> {
  const extension = (await fileTypeFromBuffer(file))?.ext ?? 'unknown';
  const contentType = CONTENT_TYPES[extension];
  const durationSeconds = contentType ? await readDurationSeconds(file) : undefined;
  if (!contentType || !durationSeconds) {
    throw new ApiError('UNSUPPORTED_AUDIO', `file of type=${extension} is not a readable m4a, wav or webm recording`);
  }
  if (durationSeconds > MAX_DURATION_SECONDS) {
    throw new ApiError('AUDIO_TOO_LONG', `durationSeconds=${durationSeconds} exceeds limit=${MAX_DURATION_SECONDS}`);
  }
  return { content: file, contentType };
}

export const observationAudioRules = {
  uploadRoles: STAFF_ROLES,
  processFile: validateAudio,
  /** The observation that refers to the file arrives in a later request. */
  attachFile(_transaction: Dependencies, _user: CurrentUser, { childId }: MediaRow): Promise<void> {
    if (!childId) throw new FieldError('childId', 'required', 'purpose=observation_audio needs a childId');
    return Promise.resolve();
  },
  canRead: (_dependencies: Dependencies, user: CurrentUser): boolean => isStaff(user),
};
