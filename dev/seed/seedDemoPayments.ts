import type {User} from '../../domain/schemas/user';
import type {Dependencies} from '../../functions/src/core/dependencies';

export async function seedDemoPayments(
  _dependencies: Dependencies,
  _rider: User,
): Promise<void> {}
