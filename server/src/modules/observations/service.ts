import { min } from 'date-fns/min';

import { claimClientId } from '../../db/idempotence.ts';
import { createPage, type Page } from '../../db/pagination.ts';
import type { MediaRow } from '../../db/tables/media.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import { assertAuthorOrPrincipal, isAuthorOrPrincipal } from '../accounts/authorship.ts';
import type { GeneratedText } from '../ai/schemas.ts';
import { transcribeSpeech } from '../ai/service.ts';
import { getChild } from '../children/service.ts';
import { findMedia } from '../media/queries.ts';
import { buildMediaUrl, deleteMedia, readMediaFile } from '../media/storage.ts';
import { getCurrentTerm, type SchoolTerm } from '../schools/terms.ts';
import { validateAudio } from './audio.ts';
import {
  type AuthoredObservation,
  deleteObservationRow,
  findObservation,
  insertObservation,
  selectObservationPage,
  selectYearObservations,
  updateObservationText,
} from './queries.ts';
import type { NewObservation, Observation, ObservationChanges, ObservationFilter } from './schemas.ts';

function addComputedFields(user: CurrentUser, row: AuthoredObservation): AuthoredObservation & Observation {
  return {
    ...row,
    ...getCurrentTerm(user.school, row.createdAt),
    audioUrl: row.audioMediaId && buildMediaUrl(row.audioMediaId),
    isEditable: isAuthorOrPrincipal(user, row),
  };
}

async function getObservation(
  { database }: Dependencies,
  user: CurrentUser,
  observationId: string,
): Promise<AuthoredObservation & Observation> {
  const row = await findObservation(database, user.schoolId, observationId);
  if (!row) throw new NotFoundError('observationId', observationId);
  return addComputedFields(user, row);
}

async function getChildAudio(
  { database }: Dependencies,
  user: CurrentUser,
  childId: string,
  audioMediaId: string,
): Promise<MediaRow> {
  const media = await findMedia(database, user.schoolId, audioMediaId);
  if (media?.purpose !== 'observation_audio' || media.childId !== childId) {
    throw new NotFoundError('audioMediaId', audioMediaId);
  }
  return media;
}

function assertHasContent(text: string, audioMediaId: string | null | undefined): void {
  if (text === '' && !audioMediaId) throw new FieldError('text', 'required', 'Expected text or an audioMediaId');
}

export async function listObservations(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: ObservationFilter,
): Promise<Page<Observation>> {
  await getChild(dependencies, user, filter.childId);
  const rows = await selectObservationPage(dependencies.database, user.schoolId, filter);
  return createPage(rows.map((row) => addComputedFields(user, row)));
}

export async function listTermObservations(
  { database }: Dependencies,
  user: CurrentUser,
  childId: string,
  { year, term }: SchoolTerm,
): Promise<Observation[]> {
  const rows = await selectYearObservations(database, user.schoolId, childId, year);
  return rows.map((row) => addComputedFields(user, row)).filter((observation) => observation.term === term);
}

/** `clientId` becomes the id. A `createdAt` in the future is clamped to the server's time. */
export function createObservation(
  dependencies: Dependencies,
  user: CurrentUser,
  { clientId: id, childId, text, audioMediaId, createdAt }: NewObservation,
): Promise<Observation> {
  assertHasContent(text, audioMediaId);
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const { schoolId } = user;
    if (!(await claimClientId(database, schoolId, id))) return getObservation(transaction, user, id);

    await getChild(transaction, user, childId);
    if (audioMediaId) await getChildAudio(transaction, user, childId, audioMediaId);
    const now = clock.getTime();
    const isInserted = await insertObservation(database, {
      id,
      schoolId,
      childId,
      authorId: user.id,
      text,
      audioMediaId,
      createdAt: min([createdAt ?? now, now]),
    });
    if (!isInserted) throw new FieldError('clientId', 'invalid', `clientId=${id} or its audioMediaId is in use`);
    return getObservation(transaction, user, id);
  });
}

export function updateObservation(
  dependencies: Dependencies,
  user: CurrentUser,
  observationId: string,
  { clientId, text }: ObservationChanges,
): Promise<Observation> {
  return runInTransaction(dependencies, async (transaction) => {
    const observation = await getObservation(transaction, user, observationId);
    assertAuthorOrPrincipal(user, observation);
    assertHasContent(text, observation.audioMediaId);
    if (clientId && !(await claimClientId(transaction.database, user.schoolId, clientId))) return observation;
    await updateObservationText(transaction.database, observationId, text);
    return { ...observation, text };
  });
}

export function deleteObservation(dependencies: Dependencies, user: CurrentUser, observationId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const observation = await getObservation(transaction, user, observationId);
    assertAuthorOrPrincipal(user, observation);
    await deleteObservationRow(transaction.database, observationId);
    if (observation.audioMediaId) await deleteMedia(transaction, [observation.audioMediaId]);
  });
}

export async function transcribeObservation(
  dependencies: Dependencies,
  user: CurrentUser,
  observationId: string,
): Promise<GeneratedText> {
  const { childId, audioMediaId } = await getObservation(dependencies, user, observationId);
  if (!audioMediaId) throw new ApiError('NO_SPEECH', `observationId=${observationId} has no recording`);
  const child = await getChild(dependencies, user, childId);
  const media = await getChildAudio(dependencies, user, childId, audioMediaId);
  return transcribeSpeech(dependencies, user, child, await readMediaFile(dependencies, media));
}

/** Transcribes a recording that is not saved yet. */
export async function transcribeRecording(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  file: Buffer,
): Promise<GeneratedText> {
  const child = await getChild(dependencies, user, childId);
  return transcribeSpeech(dependencies, user, child, await validateAudio(file));
}
