import type * as CrashlyticsLibrary from '@react-native-firebase/crashlytics';
import type { CrashReport, CrashReporter } from '../../../domain/adapters/crash-reporter';
import { createCrashReport, reportUnexpectedError } from '../../../domain/crash-report';
import { isFirebaseConfigured } from './firebase-configuration';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
    onHandled(): void;
  }): void;
};

/** The library and React Native read only the message and the stack of the returned error. */
function convertReport({ errorClass, code, frames }: CrashReport): Error {
  const error = new Error(code ? `${errorClass} ${code}` : errorClass);
  const stackLines = frames.map(
    ({ functionName, line, column }) => `    at ${functionName} (index.bundle:${line}:${column})`,
  );
  error.stack = [error.message, ...stackLines].join('\n');
  return error;
}

/** Returns null in a debug build, where collection is off and LogBox needs the real errors. */
function loadLibrary(): typeof CrashlyticsLibrary | null {
  if (!isFirebaseConfigured()) {
    return null;
  }
  const library: typeof CrashlyticsLibrary = require('@react-native-firebase/crashlytics');
  return library.getCrashlytics().isCrashlyticsCollectionEnabled ? library : null;
}

/** Construct it before any other adapter: it replaces the global error handlers. */
export class FirebaseCrashReporter implements CrashReporter {
  private readonly library = loadLibrary();
  /** Crashlytics keeps only the latest non-fatals, so a repeated one would displace the others. */
  private readonly recordedKeys = new Set<string>();

  constructor() {
    if (this.library) {
      this.interceptUncaughtErrors();
      this.trackUnhandledRejections();
    }
  }

  recordNonFatal(report: CrashReport): void {
    const key = JSON.stringify(report);
    if (this.library && !this.recordedKeys.has(key)) {
      this.recordedKeys.add(key);
      this.library.recordError(this.library.getCrashlytics(), convertReport(report));
    }
  }

  private interceptUncaughtErrors(): void {
    // `getCrashlytics` installed this handler, which sends the message of any error it receives.
    const libraryHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (isFatal) {
        libraryHandler(convertReport(createCrashReport(error)), true);
      } else {
        reportUnexpectedError(this, error);
      }
    });
  }

  /** The library tracks only the `promise` package, which React Native does not use on Hermes. */
  private trackUnhandledRejections(): void {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => reportUnexpectedError(this, error),
      onHandled: () => undefined,
    });
  }
}
