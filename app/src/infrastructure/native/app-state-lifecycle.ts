import { AppState } from 'react-native';
import type { AppLifecycle } from '../../domain/adapters/app-lifecycle';

export class AppStateLifecycle implements AppLifecycle {
  isForeground(): boolean {
    // iOS reports `inactive` during launch, under a system dialog and in the app switcher.
    return AppState.currentState !== 'background';
  }

  subscribe(listener: (isForeground: boolean) => void): () => void {
    let wasForeground = this.isForeground();
    const subscription = AppState.addEventListener('change', appState => {
      const isForeground = appState !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  }
}
