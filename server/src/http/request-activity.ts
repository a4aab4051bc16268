import { MINUTE_MS } from '@homestow/contract';
import type { RequestHandler } from 'express';

const IDLE_DELAY_MS = MINUTE_MS;

/** Tells maintenance work whether anybody is using the drive. */
export class RequestActivity {
  private activeRequestCount = 0;
  private lastResponseTimeMs = Date.now();

  readonly trackRequest: RequestHandler = (_request, response, next) => {
    this.activeRequestCount++;
    response.once('close', () => {
      this.activeRequestCount--;
      this.lastResponseTimeMs = Date.now();
    });
    next();
  };

  isIdle(): boolean {
    return this.activeRequestCount === 0 && Date.now() - this.lastResponseTimeMs >= IDLE_DELAY_MS;
  }
}
