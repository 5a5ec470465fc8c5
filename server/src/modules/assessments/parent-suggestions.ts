import type { AssessmentRow, ParentSuggestion } from '../../db/tables/assessments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalizedField, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { selectUnresolvedRedFlags } from '../red-flags/queries.ts';
import type { Report } from '../reports/queries.ts';
import type { HeadedText } from './pdf.ts';
import { selectAssessmentRow, updateAssessmentRow } from './queries.ts';
import type { AssessedArea } from './schemas.ts';

/** Returns the suggestions of the child's unresolved flags that stand alone or concern one of `skillIds`. */
async function collectSuggestions(
  { database }: Dependencies,
  childId: string,
  skillIds: string[],
): Promise<ParentSuggestion[]> {
  const redFlags = await selectUnresolvedRedFlags(database, childId);
  return redFlags
    .filter(({ skillId }) => skillId === null || skillIds.includes(skillId))
    .map((flag) => ({ skillId: flag.skillId, textEn: flag.parentSuggestionEn, textAf: flag.parentSuggestionAf }))
    .filter(({ textEn, textAf }) => textEn !== '' || textAf !== '');
}

/** Copies the suggestions into the assessment, so that a later edit of a flag cannot bypass approval. */
export async function freezeSuggestions(transaction: Dependencies, report: Report): Promise<void> {
  const { skillIds } = await selectAssessmentRow(transaction.database, report.id);
  const parentSuggestions = await collectSuggestions(transaction, report.childId, skillIds);
  await updateAssessmentRow(transaction.database, report.id, { parentSuggestions });
}

/** A draft previews the current suggestions. One that lacks `language` is printed under a heading that says so. */
export async function loadPrintedSuggestions(
  dependencies: Dependencies,
  report: Report,
  assessment: AssessmentRow,
  areas: AssessedArea[],
  language: Language,
): Promise<HeadedText[]> {
  const t = getTranslator(language);
  const isFrozen = report.status === 'submitted' || report.status === 'approved';
  const suggestions = isFrozen
    ? assessment.parentSuggestions
    : await collectSuggestions(dependencies, report.childId, assessment.skillIds);
  const skills = areas.flatMap((area) => area.skills);
  return suggestions.map((suggestion) => {
    const heading = skills.find((skill) => skill.id === suggestion.skillId)?.text ?? t('assessments.generalSuggestion');
    const text = getLocalizedField(suggestion, 'text', language);
    if (text) return { heading, text };
    return { heading: t('assessments.inOtherLanguage', { heading }), text: suggestion.textEn || suggestion.textAf };
  });
}
