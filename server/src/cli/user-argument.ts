import { usernameSchema } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import type { UserRow } from '../features/users/user.model';
import type { Services } from '../services';

export async function resolveUserArgument(services: Services, argument: string): Promise<UserRow> {
  const username = usernameSchema.safeParse(argument).data;
  const user = username && (await services.user.findByUsername(username));
  if (!user) {
    throw new OperatorError(`username ${argument} does not exist.`);
  }
  return user;
}
