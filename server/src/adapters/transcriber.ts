import { z } from 'zod';

import type { Language } from '../lib/enums.ts';
import { type AiEndpoint, postToEndpoint } from './ai-endpoint.ts';

export interface AudioFile {
  content: Buffer;
  contentType: string;
}

export interface Transcriber {
  /** Returns an empty string if `audio` holds no speech. */
  transcribeAudio(audio: AudioFile, language: Language): Promise<string>;
}

const transcriptionSchema = z.object({ text: z.string() });

/** Speech servers choose a decoder by the file's extension. */
function buildFileName(contentType: string): string {
  return `recording.${contentType === 'audio/mp4' ? 'm4a' : contentType.replace('audio/', '')}`;
}

export function createHttpTranscriber(endpoint: AiEndpoint): Transcriber {
  return {
    async transcribeAudio({ content, contentType }, language) {
      const body = new FormData();
      body.set('file', new Blob([new Uint8Array(content)], { type: contentType }), buildFileName(contentType));
      // Without `language`, Whisper often takes Afrikaans for Dutch.
      body.set('language', language);
      body.set('response_format', 'json');
      if (endpoint.model) body.set('model', endpoint.model);
      const { text } = transcriptionSchema.parse(await postToEndpoint(endpoint, body));
      return text.replaceAll('[BLANK_AUDIO]', '').replace(/\s+/g, ' ').trim();
    },
  };
}
