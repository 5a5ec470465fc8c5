import type { MediaRow } from '../../db/tables/media.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { ALL_ROLES, type Role, STAFF_ROLES } from '../../lib/enums.ts';
import { observationAudioRules } from '../observations/audio.ts';
import { pickupPhotoRules } from '../pickup-people/photos.ts';
import { canReadAttachment } from '../reports/attachments.ts';
import { setLogo } from '../schools/logo.ts';
import {
  acceptBabyPhoto,
  acceptIncidentPhoto,
  acceptSignature,
  attachProfilePhoto,
  canReadBabyPhoto,
  canReadChildPhotos,
} from './child-files.ts';
import { normalizeImage, normalizePhoto, normalizeSignature } from './images.ts';

interface MediaPurpose {
  uploadRoles: readonly Role[];
  /** Validates the uploaded bytes and returns what is stored. */
  processFile(file: Buffer): Promise<FileResponse>;
  /** Links the new file to the record that owns it. Throwing rolls the upload back. */
  attachFile(transaction: Dependencies, user: CurrentUser, media: MediaRow): Promise<void>;
  /** Whether `user`, who belongs to the file's school, may read the record that owns the file. */
  canRead(dependencies: Dependencies, user: CurrentUser, media: MediaRow): boolean | Promise<boolean>;
}

const LOGO_MAX_DIMENSION = 400;

export const MEDIA_PURPOSE_RULES: Record<MediaRow['purpose'], MediaPurpose> = {
  logo: {
    uploadRoles: ['principal'],
    processFile: (file) => normalizeImage(file, LOGO_MAX_DIMENSION),
    attachFile: (transaction, user, media) => setLogo(transaction, user.schoolId, media.id),
    canRead: () => true,
  },
  observation_audio: observationAudioRules,
  pickup_photo: pickupPhotoRules,
  baby_photo: {
    uploadRoles: STAFF_ROLES,
    processFile: normalizePhoto,
    attachFile: acceptBabyPhoto,
    canRead: canReadBabyPhoto,
  },
  child_photo: {
    uploadRoles: ALL_ROLES,
    processFile: normalizePhoto,
    attachFile: attachProfilePhoto,
    canRead: canReadChildPhotos,
  },
  incident_photo: {
    uploadRoles: STAFF_ROLES,
    processFile: normalizePhoto,
    attachFile: acceptIncidentPhoto,
    canRead: canReadAttachment,
  },
  signature: {
    uploadRoles: ALL_ROLES,
    processFile: normalizeSignature,
    attachFile: acceptSignature,
    canRead: canReadAttachment,
  },
};
