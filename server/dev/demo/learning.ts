import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

import { createObservation } from '../../src/modules/observations/service.ts';
import type { NewRedFlag } from '../../src/modules/red-flags/schemas.ts';
import { createRedFlag } from '../../src/modules/red-flags/service.ts';
import { buildBundledId } from '../../src/modules/skills/data-files.ts';
import { SKILL_LIST } from '../../src/modules/skills/service.ts';
import { createTemplate } from '../../src/modules/templates/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import type { SeededSchool } from './school.ts';

/** By first name, oldest first. */
const OBSERVATIONS: Record<string, string[]> = {
  Zoë: ['Rolled over to reach the red ball, then laughed and did it again.'],
  Caleb: ['Said “more juice please” at snack time without being prompted.'],
  Amahle: ['Retold the story of the three goats to the dolls, with a different voice for the troll.'],
  Ayanda: [
    'Found her name card and then helped two friends to find theirs.',
    'Clapped the syllables in “butterfly”, but guessed when we played the rhyming game.',
  ],
  Carli: [
    'Het die blokkies self volgens kleur en toe volgens grootte gesorteer.',
    'Het in die oggendkring vertel hoe die sywurms kokonne spin.',
  ],
};

/** By first name. */
const RED_FLAGS: Record<string, Omit<NewRedFlag, 'childId'>> = {
  Ayanda: {
    skillId: buildBundledId(21019),
    description: 'Guesses in rhyming games, also one to one. Hears first sounds well.',
    parentSuggestionEn: 'Sing rhyming songs on the way to school, and pause so that Ayanda can fill in the last word.',
  },
  Daniël: {
    description: 'Draai dikwels die regteroor na die spreker en vra dat ons opdragte herhaal.',
    parentSuggestionAf: 'Vra gerus by die volgende kliniekbesoek dat Daniël se gehoor getoets word.',
    status: 'monitoring',
  },
  Ethan: {
    description: 'Cried for most of the morning after drop-off. Now settles within minutes.',
    status: 'resolved',
  },
};

const TEMPLATE_AREAS = ['fine_motor', 'attention_and_work_habits', 'school_readiness'];

/** Adds a custom template, observations and red flags. */
export async function seedLearningRecords(
  dependencies: DevDependencies,
  { principal, classes }: SeededSchool,
  now: Date,
): Promise<void> {
  const skillIds = SKILL_LIST.items
    .filter((skill) => skill.bracketOrSubject === 'grade_r' && TEMPLATE_AREAS.includes(skill.area))
    .map((skill) => skill.id);
  await createTemplate(dependencies, principal, { name: 'Ready for Grade 1', skillIds });

  for (const { teachers, children } of classes) {
    const [teacher = principal] = teachers;
    for (const { id: childId, firstName } of children) {
      const texts = OBSERVATIONS[firstName] ?? [];
      for (const [index, text] of texts.entries()) {
        const createdAt = subHours(now, (texts.length - index) * 20).toISOString();
        await createObservation(dependencies, teacher, { clientId: randomUUID(), childId, text, createdAt });
      }
      const redFlag = RED_FLAGS[firstName];
      if (redFlag) await createRedFlag(dependencies, teacher, { ...redFlag, childId });
    }
  }
}
