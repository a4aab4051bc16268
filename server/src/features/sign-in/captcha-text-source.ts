import { generateLegibleText } from './legible-text';

const CAPTCHA_TEXT_LENGTH = 5;

export interface CaptchaTextSource {
  generateText(): string;
}

export class RandomCaptchaTextSource implements CaptchaTextSource {
  generateText(): string {
    return generateLegibleText(CAPTCHA_TEXT_LENGTH);
  }
}
