import type { CaptchaTextSource } from '../../../server/src/features/sign-in/captcha-text-source';

export const DEFAULT_CAPTCHA_ANSWER = 'HEART';

/** Gives every captcha the same answer. The image is still rendered, and each id is single use. */
export class FakeCaptchaTextSource implements CaptchaTextSource {
  answer = DEFAULT_CAPTCHA_ANSWER;

  generateText(): string {
    return this.answer;
  }
}
