import { useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment } from '@/api/types';
import { Button } from '@/components/button';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { SectionHeading } from '@/components/section-heading';
import { QueryScreen } from '@/components/states/query-content';
import { useAssessment, useEditAssessment } from '@/hooks/use-assessments';
import { useMarkRecordRead } from '@/hooks/use-notifications';
import { useWithPendingObservations } from '@/hooks/use-observations';

import { NewObservationSheet, type ObservationMode } from '../observations/new-observation-sheet';
import { ObservationList } from '../observations/observation-list';
import { ReportStatusBanner } from '../reports/report-status-banner';
import { AreaNavigation } from './area-navigation';
import { CommentCard } from './comment-card';
import { EditorHeader } from './editor-header';
import { NoteSheet } from './note-sheet';
import { listCopyableRatings, PreviousRatingsBanner } from './previous-ratings-banner';
import { RateRestCard } from './rate-rest-card';
import { SkillRow } from './skill-row';
import { SubmitFooter } from './submit-footer';
import { useCommentAutosave } from './use-comment-autosave';
import { useCommentDrafts } from './use-comment-drafts';

function AssessmentEditor({
  assessment,
  hasPendingWrites,
}: {
  assessment: Assessment;
  hasPendingWrites: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, childId, childName, term, areas, redFlags, allowedActions } = assessment;
  const editAssessment = useEditAssessment(id, childName);
  const autosave = useCommentAutosave(assessment);
  const commentDrafts = useCommentDrafts();
  const [areaIndex, setAreaIndex] = useState(() =>
    Math.max(
      0,
      areas.findIndex((area) => area.skills.some((skill) => !skill.rating)),
    ),
  );
  const [noteSkillId, setNoteSkillId] = useState<string>();
  const [observationMode, setObservationMode] = useState<ObservationMode>();
  const observations = useWithPendingObservations(childId, assessment.observations);
  useMarkRecordRead(assessment);

  const isEditable = allowedActions.includes('edit');
  const hasStatusBanner = assessment.status !== 'draft';
  const copyableRatings = isEditable ? listCopyableRatings(assessment) : [];
  const nextArea = areas[areaIndex + 1];
  const skills = areas[areaIndex]?.skills ?? [];
  const noteSkill = skills.find((skill) => skill.id === noteSkillId);

  function selectArea(index: number): void {
    autosave.saveNow();
    setAreaIndex(index);
  }

  return (
    <Screen
      header={
        <>
          <EditorHeader assessment={assessment} />
          <AreaNavigation
            assessment={assessment}
            hasPendingWrites={hasPendingWrites}
            areaIndex={areaIndex}
            onSelectArea={selectArea}
          />
        </>
      }
      footer={
        allowedActions.includes('submit') && (
          <SubmitFooter assessmentId={id} drafts={commentDrafts} onBeforeSubmit={autosave.saveNow} />
        )
      }
    >
      <ListBody
        key={areaIndex}
        sections={[{ items: skills }]}
        getKey={(skill) => skill.id}
        renderItem={(skill) => (
          <SkillRow
            {...skill}
            childId={childId}
            redFlagId={redFlags.find((redFlag) => redFlag.skillId === skill.id)?.id}
            isEditable={isEditable}
            onEdit={editAssessment}
            onEditNote={setNoteSkillId}
          />
        )}
        header={
          (hasStatusBanner || copyableRatings.length > 0) && (
            <>
              {hasStatusBanner && <ReportStatusBanner reportType="assessments" report={assessment} />}
              <PreviousRatingsBanner
                ratingCount={copyableRatings.length}
                onCopy={() => editAssessment({ ratings: copyableRatings })}
              />
            </>
          )
        }
        footer={
          <>
            {isEditable && (
              <RateRestCard
                items={skills}
                onRate={(items, rating) =>
                  editAssessment({ ratings: items.map((skill) => ({ skillId: skill.id, rating })) })
                }
              />
            )}
            {nextArea && (
              <Button
                variant="secondary"
                icon={ArrowRight}
                label={t('assessments.nextArea', { name: nextArea.name })}
                onPress={() => selectArea(areaIndex + 1)}
              />
            )}
            <CommentCard
              assessment={assessment}
              autosave={autosave}
              drafts={commentDrafts}
              onRecord={() => setObservationMode('spoken')}
            />
            <SectionHeading
              title={t('observations.ofTerm', { term })}
              action={{ label: t('common.new'), onPress: () => setObservationMode('typed') }}
            />
            <ObservationList
              observations={observations}
              childName={childName}
              onAdd={() => setObservationMode('typed')}
            />
          </>
        }
      />
      {noteSkill && (
        <NoteSheet
          skill={noteSkill}
          onSave={(note) => editAssessment({ ratings: [{ skillId: noteSkill.id, note }] })}
          onClose={() => setNoteSkillId(undefined)}
        />
      )}
      {observationMode && (
        <NewObservationSheet
          childId={childId}
          childName={childName}
          mode={observationMode}
          onClose={() => setObservationMode(undefined)}
        />
      )}
    </Screen>
  );
}

export function AssessmentEditorScreen(): ReactNode {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const query = useAssessment(assessmentId);
  return (
    <QueryScreen query={query} skeleton="form">
      {(assessment) => <AssessmentEditor assessment={assessment} hasPendingWrites={query.hasPendingWrites} />}
    </QueryScreen>
  );
}
