import type { CommentGenerator } from '../../src/adapters/comment-generator.ts';
import type { Transcriber } from '../../src/adapters/transcriber.ts';

/** Each text follows the child's first name. */
const FAKE_DRAFTS = {
  report_comment: {
    en: 'takes part with enthusiasm and has mastered several new skills this term. A few are still developing, and short games at home will help them along.',
    af: 'neem entoesiasties deel en het hierdie kwartaal verskeie nuwe vaardighede bemeester. ’n Paar ontwikkel nog, en kort speletjies by die huis sal daarmee help.',
  },
  parent_suggestion: {
    en: 'learns best through play. Practise together for five minutes a day, show how it is done, and praise every try.',
    af: 'leer die beste deur spel. Oefen elke dag vyf minute saam, wys hoe dit gedoen word, en prys elke probeerslag.',
  },
};

export const FAKE_TRANSCRIPTS = {
  en: 'Built a tall tower with a friend and counted the blocks aloud.',
  af: 'Het saam met ’n maat ’n hoë toring gebou en die blokkies hardop getel.',
};

export const fakeCommentGenerator: CommentGenerator = {
  generateText: ({ purpose, language, firstName }) => Promise.resolve(`${firstName} ${FAKE_DRAFTS[purpose][language]}`),
};

export const fakeTranscriber: Transcriber = {
  transcribeAudio: (_audio, language) => Promise.resolve(FAKE_TRANSCRIPTS[language]),
};
