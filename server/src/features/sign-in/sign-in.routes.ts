import { changePasswordSchema, signInSchema } from '@homestow/contract';
import type { Router } from 'express';
import { isLocalRequest } from '../../http/listener';
import { limitRequestRate } from '../../http/rate-limit';
import { getClientModel } from '../sessions/authentication';
import type { CaptchaService } from './captcha.service';
import type { PasswordService } from './password.service';
import type { SignInService } from './sign-in.service';

export function addPublicSignInRoutes(
  router: Router,
  captchaService: CaptchaService,
  signInService: SignInService,
): void {
  router.get('/captcha', limitRequestRate(120), async (_request, response) => {
    response.json(await captchaService.createCaptcha());
  });

  router.post('/auth/sign-in', limitRequestRate(120), async (request, response) => {
    const client = { clientModel: getClientModel(request), isLocal: isLocalRequest(request) };
    response.json(await signInService.signIn(signInSchema.parse(request.body), client));
  });
}

export function addPasswordRoutes(router: Router, passwordService: PasswordService): void {
  router.post('/me/password', async (request, response) => {
    await passwordService.changePassword(request.user, changePasswordSchema.parse(request.body));
    response.sendStatus(204);
  });
}
