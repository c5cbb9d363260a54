import type {Dependencies} from '../core/dependencies';
import {getUserRef, loadUser} from '../data/users';

export async function completeSafetyWalkthrough(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
): Promise<void> {
  const user = await loadUser(firestore, userId);
  if (user.safetyCompletedAt === null) {
    await getUserRef(firestore, userId).update({
      safetyCompletedAt: getCurrentTimeMs(),
    });
  }
}
