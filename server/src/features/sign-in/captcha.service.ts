import { randomUUID } from 'node:crypto';
import {
  CAPTCHA_LIFETIME_MS,
  captchaAnswerSchema,
  MINUTE_MS,
  type Captcha,
} from '@homestow/contract';
import { LRUCache } from 'lru-cache';
import { Tinypool } from 'tinypool';
import type { CaptchaTextSource } from './captcha-text-source';

const MAX_PENDING_CAPTCHAS = 10_000;
const RENDER_TIMEOUT_MS = MINUTE_MS;
const IDLE_WORKER_TIMEOUT_MS = MINUTE_MS / 2;

/** Issues and checks captchas. They live in memory, so none of this writes to the disk. */
export class CaptchaService {
  private readonly pendingCaptchas = new LRUCache<string, { answer: string; expiresAtMs: number }>({
    max: MAX_PENDING_CAPTCHAS,
  });

  // Separate from the media workers, so that a sign-in never waits for a thumbnail.
  private readonly workerPool = new Tinypool({
    filename: new URL('../../media/worker/captcha-image.ts', import.meta.url).href,
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_WORKER_TIMEOUT_MS,
  });

  constructor(private readonly textSource: CaptchaTextSource) {
    // The pool reports the exit of an idle worker as an event. The next task starts a new worker.
    this.workerPool.on('error', () => undefined);
  }

  async createCaptcha(): Promise<Captcha> {
    const answer = captchaAnswerSchema.parse(this.textSource.generateText());
    const signal = AbortSignal.timeout(RENDER_TIMEOUT_MS);
    const image: string = await this.workerPool.run(answer, { name: 'renderCaptchaImage', signal });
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
    await this.workerPool.destroy();
  }
}
