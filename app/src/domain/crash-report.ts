import type { CrashReport, CrashReporter, StackFrame } from './adapters/crash-reporter';
import { AssetError, StaleCursorError } from './adapters/photo-library';
import { ApiError, CancellationError, ConnectionError } from './errors';

/** These describe the state of the drive, the network or the phone, and not a defect of the app. */
const EXPECTED_ERROR_CLASSES = [
  ApiError,
  AssetError,
  CancellationError,
  ConnectionError,
  StaleCursorError,
];

const ERROR_CLASS_PATTERN = /^[A-Za-z]{0,40}Error$/;
const ERROR_CODE_PATTERN = /^E[A-Z_]{2,40}\d{0,4}$/;
/** Matches `at name (location:line:column)`, and does not capture the location. */
const FRAME_PATTERN = /^ +at ([\w$.?<>]+) \(.*:(\d+):(\d+)\)$/;
/** The offsets of Hermes's built-in functions do not refer to the app's bundle. */
const HERMES_LOCATION = 'InternalBytecode.js';

function parseFrames({ stack, message }: Error): StackFrame[] {
  return String(stack)
    .split('\n')
    .flatMap(stackLine => {
      const [, functionName, line, column] = FRAME_PATTERN.exec(stackLine) ?? [];
      // The stack begins with the message, whose own lines can look like frames.
      const isMessageLine = String(message).includes(stackLine);
      return functionName && !isMessageLine && !stackLine.includes(HERMES_LOCATION)
        ? { functionName, line: Number(line), column: Number(column) }
        : [];
    });
}

/** Copies only allow-listed parts, because any message can hold a file name, token or address. */
export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) {
    return { errorClass: 'NonError', code: null, frames: [] };
  }
  const code = 'code' in error ? error.code : null;
  return {
    errorClass: ERROR_CLASS_PATTERN.test(error.name) ? error.name : 'Error',
    code: typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : null,
    frames: parseFrames(error),
  };
}

export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!EXPECTED_ERROR_CLASSES.some(errorClass => error instanceof errorClass)) {
    crashReporter.recordNonFatal(createCrashReport(error));
  }
}
