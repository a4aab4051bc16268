import { usernameSchema } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import { runWithServices } from './run-with-services';

/** The password is generated, so that it reaches neither the shell history nor the process list. */
export function resetPassword(usernameText: string): Promise<void> {
  return runWithServices(async services => {
    const username = usernameSchema.safeParse(usernameText).data;
    const user = username && (await services.user.findByUsername(username));
    if (!user) {
      throw new OperatorError(`No user has the username ${JSON.stringify(usernameText)}.`);
    }
    const password = await services.password.resetPassword(user);
    console.log(`Temporary password for ${user.username}: ${password}`);
    console.log('Their phones are signed out. The app asks for a new password after sign-in.');
  });
}
