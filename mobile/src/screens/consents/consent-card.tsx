import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChildSummary, PhotoConsent } from '@/api/types';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { ErrorBanner } from '@/components/form/error-banner';
import { FieldFrame } from '@/components/form/field-frame';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSetPhotoConsent } from '@/hooks/use-consents';
import { requestConfirmation } from '@/store/confirmation';
import { spacing } from '@/theme';

export type AnswerKind = 'ownAnswer' | 'paperAnswer';

interface ConsentCardProps {
  child: ChildSummary;
  consent: PhotoConsent;
  /** The answer that the user may change. Without it the card is read-only. */
  answerKind?: AnswerKind;
}

export function ConsentCard({ child, consent, answerKind }: ConsentCardProps): ReactNode {
  const { t } = useTranslation();
  const setConsent = useSetPhotoConsent(child.id);
  const name = child.firstName;
  const answer = answerKind && consent[answerKind];
  const tone = consent.isGranted ? 'success' : 'neutral';

  function changeAnswer(isGranted: boolean): void {
    if (isGranted === answer) return;
    const saveAnswer = (): void => setConsent.mutate({ isGranted, isPaper: answerKind === 'paperAnswer' });
    if (isGranted || !consent.isGranted) {
      saveAnswer();
      return;
    }
    requestConfirmation({
      title: t('consents.withdrawTitle'),
      message: t('consents.withdrawMessage', { name }),
      confirmLabel: t('consents.withdraw'),
      isDestructive: true,
      onConfirm: saveAnswer,
    });
  }

  return (
    <Card style={styles.card}>
      <Row
        icon={consent.isGranted ? Camera : CameraOff}
        tone={tone}
        title={t('consents.photosOf', { name })}
        isLoading={setConsent.isPending}
      >
        <Tag tone={tone} label={t(consent.isGranted ? 'consents.allowed' : 'consents.notAllowed')} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('consents.explanation', { name })}
      </Text>
      {answerKind ? (
        <FieldFrame label={t(`consents.${answerKind}`)}>
          <SegmentedControl
            label={t(`consents.${answerKind}`)}
            options={[
              { value: true, label: t('consents.allow'), tone: 'success' },
              { value: false, label: t('consents.refuse'), tone: 'neutral' },
            ]}
            value={answer}
            isDisabled={setConsent.isPending}
            onChange={changeAnswer}
          />
        </FieldFrame>
      ) : (
        <Banner tone="neutral" icon={Info} message={t('consents.readOnly')} />
      )}
      {answer && !consent.isGranted && <Banner tone="warning" icon={Info} message={t('consents.overruled')} />}
      <ErrorBanner error={setConsent.error} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.small, paddingTop: spacing.tiny } });
