import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IncidentField } from '@/api/types';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

import { AnswerField } from './answer-field';
import { BodyMapField } from './body-map-field';
import { findFieldProblem, getShownFields, isSectionRequired } from './form-rules';
import { PhotosField } from './photos-field';
import { SectionNotices } from './section-notices';
import { SignatureField } from './signature-field';
import type { SectionProps, WizardFieldProps } from './types';

/** The field types that draw cards of their own. All other fields share one card below them. */
const CARD_FIELDS: Partial<Record<IncidentField['type'], ComponentType<WizardFieldProps>>> = {
  body_map: BodyMapField,
  photos: PhotosField,
  signature: SignatureField,
};

interface SectionFormProps extends SectionProps {
  /** Whether an unanswered required field shows an error. */
  showsMissing: boolean;
  /** The key of a field to scroll to. */
  scrollTarget: string | undefined;
}

export function SectionForm({ showsMissing, scrollTarget, ...sectionProps }: SectionFormProps): ReactNode {
  const { t } = useTranslation();
  const { editor, section } = sectionProps;
  const isRequired = isSectionRequired(editor.incident.sections, section);
  const fields = getShownFields(editor.incident.sections, section);
  const answerFields = fields.filter((field) => !CARD_FIELDS[field.type]);

  function getErrorMessage(field: IncidentField): string | undefined {
    const problem = findFieldProblem(editor.incident, section, field);
    if (problem === 'isAuthor') return t('incidents.wizard.witnessIsAuthor');
    return problem && showsMissing && isRequired ? t('errors.fields.required') : undefined;
  }

  return (
    <>
      <View style={styles.introduction}>
        {!isRequired && (
          <Text variant="label" color="primary">
            {t('incidents.wizard.optionalSection')}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {section.hint}
        </Text>
      </View>
      {fields.map((field) => {
        const CardField = CARD_FIELDS[field.type];
        return (
          CardField && (
            <CardField key={field.key} {...sectionProps} field={field} errorMessage={getErrorMessage(field)} />
          )
        );
      })}
      {answerFields.length > 0 && (
        <Card style={styles.card}>
          {answerFields.map((field) => (
            <AnswerField
              key={field.key}
              {...sectionProps}
              field={field}
              errorMessage={getErrorMessage(field)}
              isScrollTarget={field.key === scrollTarget}
            />
          ))}
        </Card>
      )}
      <SectionNotices {...sectionProps} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.tiny },
  card: { gap: spacing.card },
});
