import { type Href, router } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormattedIncident, FormattedSection, IncidentSectionKey } from '@/api/types';
import { Card, DividedRows, RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { PhotoGrid } from '@/components/photos/photo-thumbnail';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { useMarkRecordRead } from '@/hooks/use-notifications';
import { refetchActiveQueries } from '@/hooks/use-screen-query';

import { SupersededBanner } from '../reports/report-viewer';
import { BodyMap, PointMarker } from './body-map';
import { IncidentTags, useOccurrenceText } from './incident-rows';
import { SignatureImage } from './signature-image';

/** What a reader looks for first. The other sections follow in the form's order. */
const LEADING_SECTIONS: IncidentSectionKey[] = ['description', 'injuries', 'firstAid', 'medicalCare', 'evidence'];

function BodyPoints({ incident: { bodyFigure, bodyPoints } }: { incident: FormattedIncident }): ReactNode {
  const views = [...new Set(bodyPoints.map((point) => point.view))];
  return (
    <>
      {views.map((view) => (
        <BodyMap key={view} figure={bodyFigure} view={view} points={bodyPoints} />
      ))}
      <DividedRows>
        {bodyPoints.map(({ label, note }, index) => (
          <Row key={index} leading={<PointMarker pointNumber={index + 1} />} title={label} subtitle={note} />
        ))}
      </DividedRows>
    </>
  );
}

function Signatures({ incident }: { incident: FormattedIncident }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <DividedRows>
      {incident.signatures.map((signature) => (
        <Row
          key={signature.signer}
          title={signature.name}
          subtitle={`${t(`signatures.signers.${signature.signer}`)}\n${formatInstant(signature.signedAt)}`}
          trailing={<SignatureImage signature={signature} />}
        />
      ))}
    </DividedRows>
  );
}

function renderFigure(sectionKey: IncidentSectionKey, incident: FormattedIncident): ReactNode {
  if (sectionKey === 'injuries' && incident.bodyPoints.length > 0) return <BodyPoints incident={incident} />;
  if (sectionKey === 'evidence' && incident.photos.length > 0) return <PhotoGrid photos={incident.photos} size={88} />;
  if (sectionKey === 'signatures' && incident.signatures.length > 0) return <Signatures incident={incident} />;
  return null;
}

function SectionCard({ section, incident }: { section: FormattedSection; incident: FormattedIncident }): ReactNode {
  const figure = renderFigure(section.key, incident);
  if (!figure && section.rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={section.title} />
      <Card>
        {figure}
        {section.rows.map(({ label, text }) => (
          <View key={label} accessible>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

interface IncidentDetailsProps {
  incident: FormattedIncident;
  pdfHref: Href;
  banners?: ReactNode;
  footer?: ReactNode;
}

/** A screen with the whole incident, read-only. */
export function IncidentDetails({ incident, pdfHref, banners, footer }: IncidentDetailsProps): ReactNode {
  const { t } = useTranslation();
  const occurrenceText = useOccurrenceText(incident);
  useMarkRecordRead(incident);
  const sections = [
    ...incident.sections.filter(({ key }) => LEADING_SECTIONS.includes(key)),
    ...incident.sections.filter(({ key }) => !LEADING_SECTIONS.includes(key)),
  ];
  const pdfButton = <IconButton icon={FileText} label={t('reports.openPdf')} onPress={() => router.push(pdfHref)} />;
  return (
    <Screen
      header={<Header title={incident.childName} subtitle={t('incidents.report')} action={pdfButton} />}
      footer={footer}
    >
      <ScrollBody onRefresh={refetchActiveQueries}>
        {incident.isSuperseded && <SupersededBanner />}
        <RowCard>
          <Row
            icon={Bandage}
            tone="error"
            title={incident.typeLabel ?? t('incidents.incident')}
            subtitle={occurrenceText}
          >
            <IncidentTags incident={incident} />
          </Row>
        </RowCard>
        {banners}
        {sections.map((section) => (
          <SectionCard key={section.key} section={section} incident={incident} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
