import * as z from 'zod';

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A problem code for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The appointments that stand in the way of a block. */
  appointments: z
    .array(
      z.object({
        id: z.string(),
        startAt: z.string(),
        endAt: z.string(),
        patientName: z.string(),
      }),
    )
    .optional(),
});
export type ErrorReply = z.output<typeof errorReplySchema>;
