import {
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type { Context } from '../context';
import { createDatabase, createPool } from '../db/database';
import { deliver, deliveryPayload } from '../notifications/deliver';
import { jobLogger } from './jobLogger';
import { recurringJobs } from './recurringJobs';

const CONCURRENT_JOBS = 8;
/** Ahead of deliveries, so that a backlog of those delays no reminder. */
const RECURRING_PRIORITY = -1;
/**
 * Fetches jobs several at a time. Their completions are not batched: the queue stops for good
 * when one such batch fails.
 */
const LOCAL_QUEUE = {
  size: 2 * CONCURRENT_JOBS,
  refetchDelay: { durationMs: 100, threshold: CONCURRENT_JOBS },
};

/** Jobs have their own connections, so that a sender that hangs can't starve the API of them. */
export function createJobRunner(apiContext: Context, databaseUrl: string) {
  const pgPool = createPool(
    databaseUrl,
    CONCURRENT_JOBS + 2,
    apiContext.logger,
  );
  const context = { ...apiContext, database: createDatabase(pgPool) };
  const options = {
    pgPool,
    taskList: tasksOf(context),
    logger: jobLogger(context.logger),
    noHandleSignals: true,
  };
  let runner: Runner | undefined;
  let isStopping = false;

  return {
    /** `onGivingUp` is called if the queue ever stops by itself. */
    async start(onGivingUp: (error: Error) => void) {
      const schedules = Object.entries(recurringJobs).map(
        ([task, { schedule }]) => ({
          task,
          match: schedule,
          options: recurringOptions(task),
        }),
      );
      runner = await run({
        ...options,
        concurrency: CONCURRENT_JOBS,
        preset: { worker: { localQueue: LOCAL_QUEUE } },
        parsedCronItems: parseCronItems(schedules),
      });
      runner.events.once('stop', () => {
        if (!isStopping) {
          onGivingUp(new Error('The job queue has stopped'));
        }
      });
      for (const name of Object.keys(recurringJobs)) {
        await runner.addJob(name, {}, recurringOptions(name));
      }
    },

    /** Runs what is due, then returns. */
    runDue: () => runOnce(options),

    async stop() {
      isStopping = true;
      await runner?.stop();
      await pgPool.end();
    },
  };
}

/** The key keeps a job from queueing up behind itself. */
function recurringOptions(name: string) {
  return { jobKey: name, priority: RECURRING_PRIORITY };
}

function tasksOf(context: Context): TaskList {
  // The queue stores and logs a failure's message, which can quote personal data.
  const discreet =
    (task: Task): Task =>
    async (payload, helpers) => {
      try {
        await task(payload, helpers);
      } catch (error) {
        context.logger.error(
          { error, job: helpers.job.task_identifier },
          'A job failed',
        );
        throw new Error('See the log');
      }
    };

  const tasks: TaskList = {
    deliver: discreet(payload =>
      deliver(context, deliveryPayload.parse(payload)),
    ),
  };
  for (const [name, job] of Object.entries(recurringJobs)) {
    tasks[name] = discreet(async (_, helpers) => {
      const { hasMore } = await job.run(context);
      if (hasMore) {
        await helpers.addJob(name, {}, recurringOptions(name));
      }
    });
  }
  return tasks;
}
