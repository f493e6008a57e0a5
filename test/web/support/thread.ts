import { expect, type Page } from '@playwright/test';
import { startConversation, write } from '../../support/chatting';
import { signUpDentist, signUpPatient } from '../../support/people';

export const composer = (page: Page) => page.getByLabel('Write a message');
export const bubbles = (page: Page) =>
  page.getByRole('log').getByRole('article');

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}

/** Shows a dentist these messages from a patient, and waits until they count as read. */
export async function openThread({ page, world, signIn }, ...bodies: string[]) {
  const [patient, dentist] = await Promise.all([
    signUpPatient(world),
    signUpDentist(world),
  ]);
  const conversation = await startConversation(patient, dentist);
  await write(world, patient, conversation, ...bodies);
  await signIn(dentist, `messages/${conversation.id}`);
  await expect(
    page.getByRole('link', { name: `Andrei Toma, ${bodies.at(-1)}` }),
  ).toBeVisible();
  return { patient, dentist, conversation };
}
