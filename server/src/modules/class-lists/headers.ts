import { GUARDIAN_FIELDS, type GuardianFields, type ImportField } from './schemas.ts';
import { splitIntoTokens } from './text.ts';

/** Each pattern matches a header's tokens, joined, without those that `isSignificantToken` rejects. */
const CHILD_PATTERNS: [ImportField, RegExp][] = [
  ['firstName', /^((first|given|full)?names?|(voor|volle|noem)?(naam|name))$/],
  ['lastName', /^((sur|last|family)name|van)$/],
  ['dateOfBirth', /^(dob|datebirth|birth(date|day)|born|geboorte(datum)?|gebdatum)$/],
  ['className', /^((register)?class(name|room)?|group|(register)?klas(naam)?|groep)$/],
  ['ageBand', /^(age(group|band)|ouderdomsgroep)$/],
  ['language', /^((home)?language|(huis|moeder)?taal)$/],
  ['idNumber', /^(id|identity|identiteits|(id)?(passport|paspoort))$/],
  ['allergies', /^(any|known|food|enige|kos|voedsel)?allerg/],
  ['medicalAid', /^(medical(aid|scheme)|mediesefonds)$/],
  ['enrolmentDate', /^(firstday|(start|enroll?ment|admission)date|eerste(skool)?dag|(begin|inskrywings)datum)$/],
];

const CONTACT_PATTERNS: [keyof GuardianFields, RegExp][] = [
  ['email', /^(email(address)?|epos(adres)?)$/],
  ['phone', /^(cell(phone)?|mobile|(tele)?phone|tel|contact|sel(foon)?|(tele)?foon|kontak)$/],
];

const GUARDIAN_NAME_PATTERN = /^((full)?name(andsurname)?|(volle)?naam(envan)?)?$/;
const GUARDIAN_TOKEN_PATTERN = /^(parents?|guardians?|ouers?|voog)$/;
const FILLER_TOKEN_PATTERN = /^(learners?|child|leerder|kind|s|se|of|or|no|nr|number|nommer|dd|mm|yy|yyyy|jjjj)$/;

/** The tokens that tell one of a child's guardians from another. */
const QUALIFIER_PATTERNS = [/^1$/, /^2$/, /^(mother|mom|ma|moeder)$/, /^(father|dad|pa|vader)$/];

interface GuardianHeader {
  attribute: keyof GuardianFields;
  /** An index of `QUALIFIER_PATTERNS`, or -1 if the header has no qualifier. */
  qualifierIndex: number;
}

function isSignificantToken(token: string): boolean {
  return !FILLER_TOKEN_PATTERN.test(token);
}

function tokenizeHeader(header: string): string[] {
  // In "Naam van kind", "van" means "of" and not "surname". Afrikaans joins "nommer" to the preceding noun.
  const text = header.replace(/(?<=\w) van (?=kind|leerder|ouer|voog)|nommer/gi, ' ');
  return splitIntoTokens(text).filter(isSignificantToken);
}

function matchGuardianHeader(tokens: string[]): GuardianHeader | undefined {
  const qualifierIndex = QUALIFIER_PATTERNS.findIndex((pattern) => tokens.some((token) => pattern.test(token)));
  const personTokens = tokens.filter((token) =>
    [GUARDIAN_TOKEN_PATTERN, ...QUALIFIER_PATTERNS].some((pattern) => pattern.test(token)),
  );
  const remainder = tokens.filter((token) => !personTokens.includes(token)).join('');
  const hasPersonNoun = personTokens.some((token) => Number.isNaN(Number(token)));
  if (hasPersonNoun && GUARDIAN_NAME_PATTERN.test(remainder)) return { attribute: 'name', qualifierIndex };
  const attribute = CONTACT_PATTERNS.find(([, pattern]) => pattern.test(remainder))?.[0];
  return attribute && { attribute, qualifierIndex };
}

/**
 * Returns the field that each of `headers` names, or null. A field goes to its first column. A guardian's column
 * without a qualifier, such as "Cell" after "Father", belongs to the guardian of the preceding column.
 */
export function matchHeaders(headers: string[]): (ImportField | null)[] {
  const seenQualifiers: number[] = [];
  let currentQualifier = 0;
  const fields = headers.map(tokenizeHeader).map((tokens) => {
    const childField = CHILD_PATTERNS.find(([, pattern]) => pattern.test(tokens.join('')))?.[0];
    if (childField) return childField;
    const guardianHeader = matchGuardianHeader(tokens);
    if (!guardianHeader) return null;
    if (guardianHeader.qualifierIndex >= 0) currentQualifier = guardianHeader.qualifierIndex;
    if (!seenQualifiers.includes(currentQualifier)) seenQualifiers.push(currentQualifier);
    return GUARDIAN_FIELDS[seenQualifiers.indexOf(currentQualifier)]?.[guardianHeader.attribute] ?? null;
  });
  return fields.map((field, index) => (fields.indexOf(field) === index ? field : null));
}
