export interface StackFrame {
  functionName: string;
  line: number;
  /** In a release build, the offset in the Hermes bytecode. */
  column: number;
}

/** All that leaves the phone about an error. It has no field for a message, a path or a URL. */
export interface CrashReport {
  errorClass: string;
  /** The code of a native module's error, such as `ENOENT`. */
  code: string | null;
  frames: StackFrame[];
}

export interface CrashReporter {
  /** Without a network, the report waits on the phone. */
  recordNonFatal(report: CrashReport): void;
}
