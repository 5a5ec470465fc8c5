import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { listFamilyAssessments } from '../assessments/list-service.ts';
import { addTodaysAttendance } from '../attendance/child-service.ts';
import { selectOwnChildren } from '../children/queries.ts';
import { listClasses } from '../classes/service.ts';
import { loadGuardianCodes } from '../pickup-people/guardian-codes.ts';
import { loadFamilyCare } from './care.ts';
import type { FamilyHome } from './schemas.ts';

const LATEST_ASSESSMENT_COUNT = 3;

/** Covers the user's own children, so it also serves a staff member who is a guardian. */
export async function getFamilyHome(dependencies: Dependencies, user: CurrentUser): Promise<FamilyHome> {
  const [children, classes, assessments, getChildCare, getGuardianCode] = await Promise.all([
    selectOwnChildren(dependencies.database, user),
    listClasses(dependencies, user),
    listFamilyAssessments(dependencies, user),
    loadFamilyCare(dependencies, user),
    loadGuardianCodes(dependencies, user),
  ]);
  return {
    children: (await addTodaysAttendance(dependencies, user, children)).map((child) => ({
      ...child,
      care: getChildCare(child.id),
      ownPickupPerson: getGuardianCode(child.id),
      staffNames: classes.items.find((schoolClass) => schoolClass.id === child.classId)?.staffNames ?? [],
      latestAssessments: assessments
        .filter((assessment) => assessment.childId === child.id)
        .slice(0, LATEST_ASSESSMENT_COUNT),
    })),
  };
}
