import { resolveFieldEdits } from '../database/fieldEdits.js';
import { runTransaction } from '../database/runTransaction.js';
import { updateUser } from './userRepository.js';
import { lockActiveUser } from './userService.js';

export function editAccount({ database, clock }, { userId, edit }) {
  return runTransaction(database, async (transaction) => {
    const user = await lockActiveUser(transaction, userId);
    const fields = resolveFieldEdits(user, edit, clock.now());
    await updateUser(transaction, userId, fields);
    return { ...user, ...fields };
  });
}
