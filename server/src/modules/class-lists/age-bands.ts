import { AGE_BANDS, type AgeBand } from '../../lib/enums.ts';
import { getSuggestedAgeBand } from '../templates/suggestion.ts';

const GRADE_R_PATTERN = /\bgr(ade|aad)?[\s._]*r\b/i;

function extractNumbers(text: string): string | undefined {
  return text.match(/\d+/g)?.join();
}

/** Reads "Graad R", "3–4 years", "3-4" and the like. */
export function parseAgeBand(text: string): AgeBand | undefined {
  if (GRADE_R_PATTERN.test(text)) return 'grade_r';
  const numbers = extractNumbers(text);
  return numbers ? AGE_BANDS.find((ageBand) => extractNumbers(ageBand) === numbers) : undefined;
}

/** Returns Grade R if the class's name says so, and otherwise the band of the median age at the start of `year`. */
export function inferAgeBand(className: string, birthDates: string[], year: number): AgeBand {
  const startDate = `${year}-01-01`;
  const dateOfBirth = birthDates.toSorted()[Math.floor(birthDates.length / 2)] ?? startDate;
  return getSuggestedAgeBand(
    { ageBand: GRADE_R_PATTERN.test(className) ? 'grade_r' : '0-18m', dateOfBirth },
    startDate,
  );
}
