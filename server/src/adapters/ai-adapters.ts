import type { AiConfig } from '../config.ts';
import { type CommentGenerator, createHttpCommentGenerator } from './comment-generator.ts';
import { createHttpTranscriber, type Transcriber } from './transcriber.ts';

/** A feature whose adapter is absent is unavailable. */
export interface AiAdapters {
  commentGenerator?: CommentGenerator;
  transcriber?: Transcriber;
}

/** Returns an adapter for each endpoint whose URL is set. */
export function createAiAdapters(config: AiConfig): AiAdapters {
  const timeoutMs = config.AI_TIMEOUT_SECONDS * 1000;
  const adapters: AiAdapters = {};
  if (config.AI_CHAT_URL) {
    adapters.commentGenerator = createHttpCommentGenerator({
      url: config.AI_CHAT_URL,
      model: config.AI_CHAT_MODEL,
      apiKey: config.AI_CHAT_API_KEY,
      timeoutMs,
    });
  }
  if (config.AI_TRANSCRIPTION_URL) {
    adapters.transcriber = createHttpTranscriber({
      url: config.AI_TRANSCRIPTION_URL,
      model: config.AI_TRANSCRIPTION_MODEL,
      apiKey: config.AI_TRANSCRIPTION_API_KEY,
      timeoutMs,
    });
  }
  return adapters;
}
