import { pino, type DestinationStream, type Level, type Logger } from 'pino';

// An error's message and details can quote what caused it: a row, an address, a phone number.
// Its type, its code and where it was thrown are enough to find the fault.
function withoutPersonalData(error: unknown) {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack?.replace(error.message, ''),
  };
}

export function createLogger(
  level: Level,
  destination?: DestinationStream,
): Logger {
  // Fastify logs errors as `err`.
  return pino(
    {
      level,
      serializers: { error: withoutPersonalData, err: withoutPersonalData },
    },
    destination,
  );
}
