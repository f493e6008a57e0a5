import type { ZodType } from 'zod';
import { partyOf, type Caller, type Party } from '../accounts/caller';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { badInput } from '../Refusal';
import { refusalFor } from '../refusalFor';
import { sessionRoom, userRoom } from './sockets';

/** Far more than a client that waits for its acknowledgements ever has. */
const MAX_WAITING_EVENTS = 500;

export type EventHandler = (
  context: Context,
  caller: Caller,
  payload: unknown,
) => Promise<object>;

/** An event's handler, which gets a checked payload and returns the acknowledgement. */
export function eventHandler<Payload>(
  schema: ZodType<Payload>,
  handle: (context: Context, party: Party, payload: Payload) => Promise<object>,
): EventHandler {
  return async (context, caller, payload) => {
    const parsed = schema.safeParse(payload);
    if (!parsed.success) {
      throw badInput(parsed.error);
    }
    return handle(context, partyOf(caller), parsed.data);
  };
}

export function serveSockets(
  context: Context,
  handlers: Record<string, EventHandler>,
): void {
  const { sockets, logger } = context;

  sockets.use(async (socket, next) => {
    try {
      socket.data.caller = await authenticate(
        context,
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      const { reply } = refusalFor(error, logger);
      next(Object.assign(new Error(reply.message), { data: reply }));
    }
  });

  sockets.on('connection', socket => {
    socket.join([
      userRoom(socket.data.caller.id),
      sessionRoom(socket.data.caller.sessionId),
    ]);

    async function answer(
      handle: EventHandler,
      payload: unknown,
    ): Promise<object> {
      try {
        // Asked each time: the sign-in may have ended, or chosen its role, since it connected.
        const caller = await authenticate(context, socket.handshake.auth.token);
        return await handle(context, caller, payload);
      } catch (error) {
        return { error: refusalFor(error, logger).reply };
      }
    }

    // One event at a time, so that a socket's messages are stored in the order they were sent.
    let lastEvent = Promise.resolve();
    let waitingEvents = 0;
    for (const [name, handle] of Object.entries(handlers)) {
      socket.on(name, (...parts: unknown[]) => {
        if (waitingEvents >= MAX_WAITING_EVENTS) {
          socket.disconnect();
          return;
        }
        waitingEvents += 1;
        lastEvent = lastEvent.then(async () => {
          const result = await answer(handle, parts[0]);
          waitingEvents -= 1;
          const acknowledge = parts.at(-1);
          if (typeof acknowledge === 'function') {
            acknowledge(result);
          }
        });
      });
    }
  });
}
