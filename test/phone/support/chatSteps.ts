import { screen } from '@testing-library/react-native';
import { startConversation } from '../../support/chatting';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit } from '../../support/visits';
import { startApp, world } from './app';
import { press, type } from './user';

/** An empty conversation. The visit lets the dentist write first. */
export async function arrangeChat() {
  const [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
  await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  const conversation = await startConversation(patient, dentist);
  return { dentist, patient, conversation };
}

export async function openThread(
  name = /^Dr. Ioana Mureșan, (No messages|You:|\d+ new)/,
) {
  await press(/^Messages/);
  await press(name);
  await screen.findByLabelText('Conversation options');
}

export async function startInThread(patient) {
  const app = await startApp({ as: patient });
  await openThread();
  return app;
}

export async function send(text) {
  await type('Write a message', text);
  await press('Send');
}
