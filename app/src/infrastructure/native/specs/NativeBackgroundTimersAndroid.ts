import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the headless task `taskKey`. It runs until `finishTask`. */
  startTask(taskKey: string): void;
  finishTask(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('BackgroundTimers');
