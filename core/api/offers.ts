import * as z from 'zod';

/**
 * GET /offers lists the patient's open ones. POST /offers/:id/accept answers with
 * the moved appointment, and POST /offers/:id/decline with 204.
 */
export const offerSchema = z.object({
  id: z.string(),
  appointmentId: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  expiresAt: z.string(),
});
export type Offer = z.output<typeof offerSchema>;
