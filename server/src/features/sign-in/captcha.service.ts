import { randomUUID } from 'node:crypto';
import { CAPTCHA_LIFETIME_MS, captchaAnswerSchema, type Captcha } from '@homestow/contract';
import { LRUCache } from 'lru-cache';
import { WorkerProcess } from '../../media/worker-process';
import type { CaptchaTextSource } from './captcha-text-source';

const MAX_PENDING_CAPTCHAS = 10_000;

/** Issues and checks captchas. They live in memory, so none of this writes to the disk. */
export class CaptchaService {
  private readonly pendingCaptchas = new LRUCache<string, { answer: string; expiresAtMs: number }>({
    max: MAX_PENDING_CAPTCHAS,
  });

  // Separate from the media workers, so that a sign-in never waits for a thumbnail.
  private readonly worker = new WorkerProcess('normal');

  constructor(private readonly textSource: CaptchaTextSource) {}

  async createCaptcha(): Promise<Captcha> {
    const answer = captchaAnswerSchema.parse(this.textSource.generateText());
    const image = await this.worker.runTask('renderCaptchaImage', answer);
    const id = randomUUID();
    this.pendingCaptchas.set(id, { answer, expiresAtMs: Date.now() + CAPTCHA_LIFETIME_MS });
    return { id, image };
  }

  /** Returns whether `answer` is correct. The captcha is used up in either case. */
  consumeCaptcha(captchaId: string, answer: string): boolean {
    const captcha = this.pendingCaptchas.get(captchaId);
    this.pendingCaptchas.delete(captchaId);
    return captcha?.answer === answer && captcha.expiresAtMs > Date.now();
  }

  async stop(): Promise<void> {
    await this.worker.stop();
  }
}
