import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card, RowCard } from '@/components/card';
import { inputStyles } from '@/components/form/input';
import { SignatureSheet } from '@/components/form/signature-sheet';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useAccount } from '@/hooks/use-account';
import { spacing } from '@/theme';

import { SignatureImage } from '../incidents/signature-image';
import { getAnswerText, getSectionState } from './form-rules';
import type { SectionProps, WizardFieldProps } from './types';

/** The witness can sign only once the section that names them is complete. */
function findWitnessName({ editor: { incident }, form }: SectionProps): string | undefined {
  const isComplete = form.sections.some(
    (section) => section.key === 'witnesses' && getSectionState(incident, section) === 'complete',
  );
  return isComplete ? getAnswerText(incident.sections.witnesses?.witnessName) : undefined;
}

function StaffSignatureCard(props: WizardFieldProps & { signer: 'teacher' | 'witness' }): ReactNode {
  const { editor, field, signer, errorMessage } = props;
  const { t } = useTranslation();
  const userName = useAccount().data?.name;
  const [isSigning, setIsSigning] = useState(false);
  const signature = editor.incident.signatures.find((candidate) => candidate.signer === signer);
  const name = signer === 'teacher' ? userName : findWitnessName(props);
  return (
    <Card style={[styles.card, errorMessage !== undefined && inputStyles.invalid]}>
      <Row
        icon={signature ? Check : Signature}
        tone={signature ? 'success' : 'primary'}
        title={field.label}
        subtitle={signature?.name ?? name ?? t('signatures.witnessNeeded')}
        trailing={signature && <SignatureImage signature={signature} />}
      >
        {errorMessage && (
          <Text role="alert" variant="caption" color="error">
            {t('signatures.missing')}
          </Text>
        )}
      </Row>
      <Button
        variant={signature ? 'link' : 'tonal'}
        label={t(signature ? 'signatures.signAgain' : `signatures.signAs.${signer}`)}
        isDisabled={!name}
        onPress={() => setIsSigning(true)}
      />
      {isSigning && name && (
        <SignatureSheet
          signerName={name}
          statement={t(`signatures.statements.${signer}`)}
          onSubmit={(image) => editor.addSignature({ signer, name }, image)}
          onClose={() => setIsSigning(false)}
        />
      )}
    </Card>
  );
}

export function SignatureField(props: WizardFieldProps): ReactNode {
  const { t } = useTranslation();
  const { key, label } = props.field;
  if (key === 'teacher' || key === 'witness') return <StaffSignatureCard {...props} signer={key} />;
  return (
    <RowCard>
      <Row icon={Clock} tone="neutral" title={label} subtitle={t('signatures.parentSignsLater')} />
    </RowCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.tiny, paddingBottom: spacing.gap } });
