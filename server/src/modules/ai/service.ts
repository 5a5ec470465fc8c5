import type { CommentRequest } from '../../adapters/comment-generator.ts';
import type { AudioFile } from '../../adapters/transcriber.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError } from '../../http/errors.ts';
import { getLocalizedField } from '../../i18n/translator.ts';
import type { Language, Rating } from '../../lib/enums.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import type { Child } from '../children/queries.ts';
import { selectGuardianLanguages } from '../guardians/queries.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { incrementRequestCount } from './queries.ts';
import type { AiServices, GeneratedText, WritingLanguages } from './schemas.ts';

interface DraftRequest {
  purpose: CommentRequest['purpose'];
  child: Child;
  skills: { textEn: string; textAf: string; rating: Rating | null }[];
  /** Defaults to the output language. The other language is allowed only if a guardian reads it. */
  language?: Language;
}

export function getAiServices({ commentGenerator, transcriber }: Dependencies): AiServices {
  return { hasCommentGenerator: commentGenerator !== undefined, hasTranscriber: transcriber !== undefined };
}

export async function getWritingLanguages(
  { database }: Dependencies,
  user: CurrentUser,
  child: Child,
): Promise<WritingLanguages> {
  return {
    outputLanguage: getOutputLanguage(user.school, child.language),
    guardianLanguages: await selectGuardianLanguages(database, child.id),
  };
}

/** Counts the call against the school's daily limit, and turns any failure of `adapter` into a 503 error. */
async function callAdapter<Adapter>(
  { database, clock, settings, logger }: Dependencies,
  { schoolId }: CurrentUser,
  adapter: Adapter | undefined,
  requestText: (adapter: Adapter) => Promise<string>,
): Promise<string> {
  if (!adapter) throw new ApiError('AI_UNAVAILABLE', 'No endpoint URL is configured for this feature');
  const requestCount = await incrementRequestCount(database, schoolId, getSchoolDate(clock.getTime()));
  if (requestCount > settings.aiDailyLimit) {
    throw new ApiError(
      'AI_LIMIT_REACHED',
      `requestCount=${requestCount} exceeds aiDailyLimit=${settings.aiDailyLimit}`,
    );
  }
  try {
    return await requestText(adapter);
  } catch (error) {
    logger.warn({ error }, 'AI request failed');
    throw new ApiError('AI_UNAVAILABLE', 'The AI endpoint failed or timed out; retry the request');
  }
}

/** Returns text for a teacher to review. Nothing is stored. */
export async function generateDraft(
  dependencies: Dependencies,
  user: CurrentUser,
  { purpose, child, skills, language: requestedLanguage }: DraftRequest,
): Promise<GeneratedText> {
  const { outputLanguage, guardianLanguages } = await getWritingLanguages(dependencies, user, child);
  const language = requestedLanguage ?? outputLanguage;
  if (language !== outputLanguage && !guardianLanguages.includes(language)) {
    throw new FieldError('language', 'invalid', `language=${language} is neither the output language nor a guardian's`);
  }
  const request: CommentRequest = {
    purpose,
    language,
    firstName: child.firstName,
    skills: skills.map((skill) => ({ text: getLocalizedField(skill, 'text', language), rating: skill.rating })),
  };
  const text = await callAdapter(dependencies, user, dependencies.commentGenerator, (generator) =>
    generator.generateText(request),
  );
  return { text, language };
}

/** Returns a transcript in the child's output language, for a teacher to review. Nothing is stored. */
export async function transcribeSpeech(
  dependencies: Dependencies,
  user: CurrentUser,
  child: Child,
  audio: AudioFile,
): Promise<GeneratedText> {
  const language = getOutputLanguage(user.school, child.language);
  const text = await callAdapter(dependencies, user, dependencies.transcriber, (transcriber) =>
    transcriber.transcribeAudio(audio, language),
  );
  if (text === '') throw new ApiError('NO_SPEECH', `The recording holds no speech in language=${language}`);
  return { text, language };
}
