import { z } from 'zod';

import type { Language, Rating } from '../lib/enums.ts';
import { type AiEndpoint, AiEndpointError, postToEndpoint } from './ai-endpoint.ts';

/** Everything that a language model may learn about a child. */
export interface CommentRequest {
  purpose: 'report_comment' | 'parent_suggestion';
  language: Language;
  firstName: string;
  skills: { text: string; rating: Rating | null }[];
}

export interface CommentGenerator {
  generateText(request: CommentRequest): Promise<string>;
}

const MAX_TEXT_LENGTH = 2000;

const TASK_INSTRUCTIONS: Record<CommentRequest['purpose'], string> = {
  report_comment:
    'Draft the comment for a progress report, in one paragraph of 60 to 110 words. Begin with strengths, then name one or two skills that are still developing, and end with one idea to try at home.',
  parent_suggestion:
    'Suggest two or three playful ways to practise the listed skill at home, in at most 70 words. Use only everyday things that cost nothing.',
};

const LANGUAGE_INSTRUCTIONS: Record<Language, string> = {
  en: 'Write in plain South African English.',
  af: 'Write only in Afrikaans, never in Dutch or English. Skryf in eenvoudige, natuurlike Afrikaans.',
};

const RATING_LABELS: Record<Rating, string> = { not_yet: 'not yet', emerging: 'emerging', achieved: 'achieved' };

const completionSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
});

function buildMessages({ purpose, language, firstName, skills }: CommentRequest): { role: string; content: string }[] {
  const instructions = [
    'You help a South African preschool teacher write warmly to the parents of a child.',
    TASK_INSTRUCTIONS[purpose],
    'Use only the facts given. Never diagnose, name a condition, or compare the child with other children.',
    'The gender of the child is unknown, so use the first name and no gendered pronouns.',
    'Reply with the text only, without a greeting, heading, list or Markdown.',
    LANGUAGE_INSTRUCTIONS[language],
  ];
  const skillLines = skills.map(({ text, rating }) => `- ${text}: ${rating ? RATING_LABELS[rating] : 'not rated'}`);
  return [
    { role: 'system', content: instructions.join(' ') },
    { role: 'user', content: [`First name: ${firstName}`, 'Skills:', ...skillLines].join('\n') },
  ];
}

function readCompletionText(responseBody: unknown): string {
  const [choice] = completionSchema.parse(responseBody).choices;
  if (choice?.finish_reason === 'length') throw new AiEndpointError('TRUNCATED_CONTENT');
  // A reasoning model writes its reasoning first, and some servers omit the opening tag.
  const text = choice?.message.content?.split('</think>').at(-1)?.trim();
  if (!text || text.includes('<think>')) throw new AiEndpointError('EMPTY_CONTENT');
  if (text.length > MAX_TEXT_LENGTH) throw new AiEndpointError('OVERLONG_CONTENT');
  return text;
}

export function createHttpCommentGenerator(endpoint: AiEndpoint): CommentGenerator {
  return {
    async generateText(request) {
      const body = { model: endpoint.model, messages: buildMessages(request), stream: false };
      return readCompletionText(await postToEndpoint(endpoint, body));
    },
  };
}
