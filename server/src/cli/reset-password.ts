import { runWithServices } from './run-with-services';
import { resolveUserArgument } from './user-argument';

/** The password is generated, so that it reaches neither the shell history nor the process list. */
export function resetPassword(username: string): Promise<void> {
  return runWithServices(async services => {
    const user = await resolveUserArgument(services, username);
    const password = await services.password.resetPassword(user);
    console.log(`Temporary password for ${user.username}: ${password}`);
    console.log('Their phones are signed out. The app asks for a new password after sign-in.');
  });
}
