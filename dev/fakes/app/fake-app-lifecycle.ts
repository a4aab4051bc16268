import type { AppLifecycle } from '../../../app/src/domain/adapters/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  readonly listeners = new Set<(isForeground: boolean) => void>();
  private isInForeground = true;

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.forEach(listener => listener(isForeground));
  }

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
