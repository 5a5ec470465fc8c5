import { useMutation } from '@tanstack/react-query';

import {
  generateComment,
  generateSuggestion,
  getAiServices,
  getWritingLanguages,
  transcribeObservation,
  transcribeRecording,
} from '@/api/endpoints/ai';
import type { GeneratedText, Language, SuggestionRequest, WritingLanguages } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { flushRecordWrites } from '@/outbox/outbox';

import type { Mutation, ScreenQuery } from './types';
import { useIsReadOnlyPlan } from './use-account';
import { useScreenQuery } from './use-screen-query';

export type SpeechSource = { observationId: string } | { childId: string; file: LocalFile };

/** A feature is offered if the plan includes it and the server has an endpoint for it. */
export function useAiFeatures(): { canGenerate: boolean; canTranscribe: boolean } {
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const { data } = useScreenQuery({
    queryKey: ['ai-services'],
    queryFn: getAiServices,
    staleTime: Infinity,
    meta: { isUnaffectedByWrites: true },
  });
  if (isReadOnlyPlan || !data) return { canGenerate: false, canTranscribe: false };
  return { canGenerate: data.hasCommentGenerator, canTranscribe: data.hasTranscriber };
}

export function useWritingLanguages(childId: string): ScreenQuery<WritingLanguages> {
  return useScreenQuery({ queryKey: ['writing-languages', childId], queryFn: () => getWritingLanguages(childId) });
}

/** The server stores no generated text, so no cached data changes. */
function useTextRequest<Variables>(
  mutationFn: (variables: Variables) => Promise<GeneratedText>,
): Mutation<Variables, GeneratedText> {
  return useMutation({ mutationFn, meta: { skipsInvalidation: true } });
}

export function useGenerateComment(assessmentId: string, language: Language): Mutation<undefined, GeneratedText> {
  return useTextRequest(async () => {
    await flushRecordWrites(assessmentId);
    return generateComment(assessmentId, language);
  });
}

export function useGenerateSuggestion(request: SuggestionRequest): Mutation<undefined, GeneratedText> {
  return useTextRequest(() => generateSuggestion(request));
}

export function useTranscription(): Mutation<SpeechSource, GeneratedText> {
  const { appendFile } = useDeviceServices();
  return useTextRequest((source: SpeechSource) =>
    'file' in source
      ? transcribeRecording(source.childId, (formData) => appendFile(formData, source.file))
      : transcribeObservation(source.observationId),
  );
}
