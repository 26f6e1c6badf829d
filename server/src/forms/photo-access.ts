import type { Db } from '../database/tables';

/** Whether the photo answers a form that this person approves. A named approver may be outside the owner's line. */
export async function approvesFormWith(
  db: Db,
  approverId: string,
  photo: { id: string; userId: string },
): Promise<boolean> {
  const form = await db
    .selectFrom('formAssignments')
    .innerJoin('approvalSteps', 'approvalSteps.requestId', 'formAssignments.id')
    .select('formAssignments.id')
    .where('userId', '=', photo.userId)
    .where('sentForApproval', '=', 1)
    .where('approverId', '=', approverId)
    .where('answers', 'like', `%"${photo.id}"%`)
    .executeTakeFirst();
  return form !== undefined;
}
