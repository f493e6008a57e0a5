import * as z from 'zod';
import { birthYearField, nameField } from './fields';

/** GET /family-members lists the patient's own. */
export const familyMemberSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  birthYear: z.number().nullable(),
});
export type FamilyMember = z.output<typeof familyMemberSchema>;

/** POST /family-members and PUT /family-members/:id */
export const familyMemberBody = z.object({
  fullName: nameField,
  birthYear: birthYearField,
});
export type FamilyMemberBody = z.output<typeof familyMemberBody>;
