import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

/**
 * Keeps an error's class, code and stack frames. The message and the other properties are dropped,
 * because those of library errors quote SQL parameters, request bodies and file names.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, syscall, parent } = error as NodeJS.ErrnoException & { parent?: { code?: string } };
  const frames = error.stack?.split('\n').filter(line => /^ {4}at /.test(line));
  return { type: error.name, code: code ?? parent?.code, syscall, stack: frames?.join('\n') };
}

/** Writes JSON lines to `destination`, or to standard output. Log ids, never names or tokens. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: serializeError },
    },
    destination,
  );
}
