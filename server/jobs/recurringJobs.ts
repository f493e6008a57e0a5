import { settleOverdueAppointments } from '../appointments/settleOverdue';
import type { Context } from '../context';
import { sendReminders } from '../notifications/reminders';
import { advanceOffers } from '../offers/advanceOffers';
import { sendRecalls } from '../recall/sendRecalls';
import type { JobProgress } from './batch';
import { clearExpired } from './clearExpired';
import { releaseAbandonedJobs } from './releaseAbandonedJobs';

interface RecurringJob {
  /** In cron's notation. Each job also runs when a process starts. */
  schedule: string;
  run(context: Context): Promise<JobProgress>;
}

const EVERY_MINUTE = '* * * * *';

export const recurringJobs = {
  reminders: { schedule: '0 * * * *', run: sendReminders },
  recalls: { schedule: '20 * * * *', run: sendRecalls },
  clearExpired: { schedule: '40 * * * *', run: clearExpired },
  settleOverdue: { schedule: EVERY_MINUTE, run: settleOverdueAppointments },
  offers: { schedule: EVERY_MINUTE, run: advanceOffers },
  releaseAbandoned: { schedule: EVERY_MINUTE, run: releaseAbandonedJobs },
} satisfies Record<string, RecurringJob>;

export type RecurringJobName = keyof typeof recurringJobs;
