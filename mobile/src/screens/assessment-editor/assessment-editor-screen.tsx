import { useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessedSkill, Assessment, Rating } from '@/api/types';
import { Button } from '@/components/button';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { QueryScreen } from '@/components/states/query-content';
import { useAssessment, useEditAssessment } from '@/hooks/use-assessments';
import { useMarkRecordRead } from '@/hooks/use-notifications';

import { ReportStatusBanner } from '../reports/report-status-banner';
import { AreaNavigation } from './area-navigation';
import { CommentCard } from './comment-card';
import { EditorHeader } from './editor-header';
import { NoteSheet } from './note-sheet';
import { SkillRow } from './skill-row';
import { SubmitFooter } from './submit-footer';
import { useCommentAutosave } from './use-comment-autosave';

function AssessmentEditor({
  assessment,
  hasPendingWrites,
}: {
  assessment: Assessment;
  hasPendingWrites: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, childName, areas, allowedActions } = assessment;
  const editAssessment = useEditAssessment(id, childName);
  const autosave = useCommentAutosave(assessment);
  const [areaIndex, setAreaIndex] = useState(() =>
    Math.max(
      0,
      areas.findIndex((area) => area.skills.some((skill) => !skill.rating)),
    ),
  );
  const [noteSkill, setNoteSkill] = useState<AssessedSkill>();
  useMarkRecordRead(assessment);

  const isEditable = allowedActions.includes('edit');
  const nextArea = areas[areaIndex + 1];
  const rateSkill = (skillId: string, rating: Rating | null): void =>
    editAssessment({ ratings: [{ skillId, rating }] });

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
      footer={allowedActions.includes('submit') && <SubmitFooter assessmentId={id} onBeforeSubmit={autosave.saveNow} />}
    >
      <ListBody
        key={areaIndex}
        sections={[{ items: areas[areaIndex]?.skills ?? [] }]}
        getKey={(skill) => skill.id}
        renderItem={(skill) => (
          <SkillRow skill={skill} isEditable={isEditable} onRate={rateSkill} onEditNote={setNoteSkill} />
        )}
        header={assessment.status !== 'draft' && <ReportStatusBanner reportType="assessments" report={assessment} />}
        footer={
          <>
            {nextArea && (
              <Button
                variant="secondary"
                icon={ArrowRight}
                label={t('assessments.nextArea', { name: nextArea.name })}
                onPress={() => selectArea(areaIndex + 1)}
              />
            )}
            <CommentCard assessment={assessment} autosave={autosave} />
          </>
        }
      />
      {noteSkill && (
        <NoteSheet
          skill={noteSkill}
          onSave={(note) => editAssessment({ ratings: [{ skillId: noteSkill.id, note }] })}
          onClose={() => setNoteSkill(undefined)}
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
