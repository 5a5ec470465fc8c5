import { destination, type DestinationStream, type Logger, pino } from 'pino';

/** One write per line would cost every request a system call. pino flushes the buffer when the process exits. */
const BUFFERED_OUTPUT = { sync: false, minLength: 8192, periodicFlush: 200 };

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits `message`: database and SMTP errors quote query parameters and addresses, which are personal data. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the `error` key, with a message of its own. */
export function createLogger(level: string, stream: DestinationStream = destination(BUFFERED_OUTPUT)): Logger {
  return pino({ level, serializers: { error: serializeError } }, stream);
}
