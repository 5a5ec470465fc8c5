import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IncidentAnswer, IncidentField } from '@/api/types';
import { AutosaveInput } from '@/components/form/autosave-input';
import { CheckboxRow } from '@/components/form/checkbox-row';
import { CountInput } from '@/components/form/count-input';
import { DateTimeInput } from '@/components/form/date-time-field';
import { FieldFrame } from '@/components/form/field-frame';
import { SegmentedControl } from '@/components/segmented-control';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getSchoolDate } from '@/lib/clock';

import { changeAnswer, getAnswerText, isAuthorName } from './form-rules';
import type { WizardFieldProps } from './types';

interface ControlProps {
  field: IncidentField;
  answer: IncidentAnswer | undefined;
  suggestions: string[];
  isInvalid: boolean;
  onChange: (answer: IncidentAnswer | undefined) => void;
}

function MultipleChoice({ field, answer, onChange }: ControlProps): ReactNode {
  const selectedValues = Array.isArray(answer) ? answer : [];
  function setSelected(value: string, isSelected: boolean): void {
    onChange(
      isSelected ? [...selectedValues, value] : selectedValues.filter((selectedValue) => selectedValue !== value),
    );
  }
  return (
    <View role="group" aria-label={field.label}>
      {field.options.map(({ value, label }) => (
        <CheckboxRow
          key={label}
          label={label}
          isChecked={selectedValues.includes(String(value))}
          onChange={(isChecked) => setSelected(String(value), isChecked)}
        />
      ))}
    </View>
  );
}

function DateTimeControl({ field, answer, isInvalid, onChange }: ControlProps): ReactNode {
  const today = getSchoolDate(useCurrentTime());
  const isDate = field.type === 'date';
  return (
    <DateTimeInput
      mode={isDate ? 'date' : 'time'}
      label={field.label}
      value={getAnswerText(answer)}
      maximumDate={isDate && !field.allowsFuture ? today : undefined}
      isInvalid={isInvalid}
      onChange={onChange}
    />
  );
}

function AnswerControl(props: ControlProps): ReactNode {
  const { field, answer, suggestions, isInvalid, onChange } = props;
  const { type, label, options, maximum } = field;
  switch (type) {
    case 'boolean':
    case 'choice':
      // Tapping the selected option clears it, so that an optional section can be left empty again.
      return (
        <SegmentedControl<IncidentAnswer>
          label={label}
          options={options}
          value={answer}
          onChange={(value) => onChange(value === answer ? undefined : value)}
        />
      );
    case 'multiple_choice':
      return <MultipleChoice {...props} />;
    case 'date':
    case 'time':
      return <DateTimeControl {...props} />;
    case 'count':
      return (
        <CountInput
          label={label}
          value={typeof answer === 'number' ? answer : undefined}
          maximum={maximum}
          isInvalid={isInvalid}
          onChange={onChange}
        />
      );
    default:
      return (
        <AutosaveInput
          aria-label={label}
          value={getAnswerText(answer)}
          suggestions={suggestions}
          maxLength={maximum}
          multiline={type === 'multiline'}
          autoCapitalize={type === 'name' ? 'words' : 'sentences'}
          autoCorrect={type !== 'name'}
          autoComplete="off"
          returnKeyType={type === 'multiline' ? 'default' : 'done'}
          isInvalid={isInvalid}
          onChange={onChange}
        />
      );
  }
}

function listSuggestions({ editor: { incident }, form, field }: WizardFieldProps): string[] {
  if (!field.suggestions) return [];
  if (field.suggestions === 'staff')
    return form.staffNames.filter((name) => !(field.excludesAuthor && isAuthorName(incident, name)));
  return form.guardians.filter(({ childId }) => childId === incident.childId).map(({ name }) => name);
}

/** Waits a frame, as a section that has just been opened is not laid out yet. */
function scrollToField(handle: { focus: () => void } | null): void {
  if (handle) requestAnimationFrame(handle.focus);
}

export function AnswerField(props: WizardFieldProps & { isScrollTarget: boolean }): ReactNode {
  const { editor, section, field, errorMessage, isScrollTarget } = props;
  const { t } = useTranslation();
  const answer = editor.incident.sections[section.key]?.[field.key];

  function setAnswer(newAnswer: IncidentAnswer | undefined): void {
    if (newAnswer === answer) return;
    editor.editIncident({ sections: { [section.key]: changeAnswer(editor.incident, section, field.key, newAnswer) } });
  }

  if (field.type === 'checkbox')
    return <CheckboxRow label={field.label} isChecked={answer === true} onChange={setAnswer} />;
  return (
    <FieldFrame
      label={field.isRequired ? field.label : t('common.optionalField', { label: field.label })}
      errorMessage={errorMessage}
      fieldRef={isScrollTarget ? scrollToField : undefined}
    >
      <AnswerControl
        field={field}
        answer={answer}
        suggestions={listSuggestions(props)}
        isInvalid={errorMessage !== undefined}
        onChange={setAnswer}
      />
    </FieldFrame>
  );
}
