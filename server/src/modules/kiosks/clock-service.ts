import type { Dependencies } from '../../dependencies.ts';
import type { CurrentKiosk } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { selectStaffPresence } from '../ratios/queries.ts';
import { type Employee, selectActiveEmployees } from '../staff/profile-queries.ts';
import { isCorrectPin } from '../staff/profile-service.ts';
import { recordClockEvent } from '../timekeeping/clock-service.ts';
import { assertKioskUnlocked, verifyAttempt } from './lockout.ts';
import { deleteFailures } from './queries.ts';
import type { ClockConfirmation, ClockCredentials } from './schemas.ts';
import { getDailyCode } from './service.ts';

function getRequiredField(credentials: ClockCredentials, name: keyof ClockCredentials): string {
  const value = credentials[name];
  if (!value) throw new FieldError(name, 'required', `${name} is required with method=${credentials.method}`);
  return value;
}

async function identifyEmployee(
  dependencies: Dependencies,
  { id: kioskId, schoolId }: CurrentKiosk,
  credentials: ClockCredentials,
): Promise<Employee> {
  const { database, clock } = dependencies;
  const employees = await selectActiveEmployees(database, schoolId);

  if (credentials.method === 'barcode') {
    // An unknown barcode does not count towards the lock: the camera also reads stray ones, and none can be guessed.
    const barcode = getRequiredField(credentials, 'barcode');
    const holder = employees.find((employee) => employee.barcode === barcode);
    if (!holder) throw new ApiError('INVALID_PIN', 'barcode matches no active staff member');
    return holder;
  }

  const userId = getRequiredField(credentials, 'userId');
  const employee = employees.find(({ id }) => id === userId);
  if (!employee) throw new NotFoundError('userId', userId);

  if (credentials.method === 'pin') {
    const pin = getRequiredField(credentials, 'pin');
    await verifyAttempt(dependencies, { kioskId, userId }, () => isCorrectPin(employee, pin));
    await deleteFailures(database, kioskId, { userId });
  } else {
    // The daily code is shared, so a correct one clears no failures.
    const dailyCode = getRequiredField(credentials, 'dailyCode');
    const expectedCode = await getDailyCode(dependencies, schoolId, getSchoolDate(clock.getTime()));
    await verifyAttempt(dependencies, { kioskId, userId }, () => dailyCode === expectedCode);
  }
  return employee;
}

export async function submitClockEvent(
  dependencies: Dependencies,
  kiosk: CurrentKiosk,
  credentials: ClockCredentials,
): Promise<ClockConfirmation> {
  assertKioskUnlocked(kiosk, dependencies.clock.getTime());
  const employee = await identifyEmployee(dependencies, kiosk, credentials);
  const event = await recordClockEvent(dependencies, employee, credentials.method);
  const staff = await selectStaffPresence(dependencies.database, kiosk.schoolId, event.occurredAt);
  const className = staff.find((member) => member.userId === employee.id)?.className ?? null;
  return { ...event, name: employee.name, className };
}
