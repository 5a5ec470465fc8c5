import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserRow, updateUserRow } from '../accounts/queries.ts';
import { deleteLinkTokens } from '../links/queries.ts';

/** Deletes an account that was never used. A re-invited account may be the author of records, so it is deactivated. */
export async function withdrawInvitedAccount({ database }: Dependencies, invitee: UserRow): Promise<void> {
  await deleteLinkTokens(database, invitee.id);
  if (invitee.passwordHash === null) {
    await deleteUserRow(database, invitee.id);
  } else {
    await updateUserRow(database, invitee.id, { status: 'deactivated' });
  }
}
