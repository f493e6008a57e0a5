import { MAX_MESSAGE_LENGTH } from '@molaro/core/limits';
import { logins } from '../../../demo/logins';
import { tokenFor } from '../../web/tokenFor';
import { pressingInTurn } from '../pressingInTurn';
import type { Scene, Stage } from '../scene';

const openList = pressingInTurn('common.messages');

export async function openThread(stage: Stage, name = /^Dr. Ioana Mureșan, /) {
  await openList(stage);
  await stage.page.getByText(/green gate/).waitFor();
  await stage.press(name);
}

async function chooseOption(
  stage: Stage,
  option: 'chat.block' | 'chat.report',
) {
  await stage.press(stage.t('chat.options'));
  await stage.press(stage.t(option));
}

async function send({ type, press, t }: Stage, text: string) {
  await type(t('chat.write'), text);
  await press(t('chat.send'));
}

/** Gives the signed-in dentist a thread with a new patient. Returns how that patient deletes their account. */
async function addPassingPatient({ page: { request }, server }: Stage) {
  const headers = {
    authorization: `Bearer ${await tokenFor('newcomer', request, server)}`,
  };
  const profile = { role: 'patient', fullName: 'Dan Ilieș' };
  const patient = await (
    await request.put('/me', { headers, data: profile })
  ).json();
  const dentist = await (await request.get('/me')).json();
  const { nextSlots } = await (
    await request.get(`/dentists/${dentist.id}`)
  ).json();
  await request.post('/appointments', {
    headers,
    data: { dentistId: dentist.id, startAt: nextSlots[0].startAt },
  });
  await request.post('/conversations', { data: { patientId: patient.id } });
  return () => request.delete('/me', { headers });
}

export const scenes: Scene[] = [
  { name: 'conversations', as: logins.dentist, show: openList },
  { name: 'conversations-empty', as: 'newDentist', show: openList },
  { name: 'thread', as: logins.patient, show: openThread },
  {
    name: 'thread-offline',
    as: logins.patient,
    async show(stage) {
      await openThread(stage);
      await stage.goOffline();
      await send(stage, 'Perfect, see you tomorrow.');
    },
  },
  {
    name: 'thread-long-draft',
    as: logins.patient,
    async show(stage) {
      await openThread(stage);
      const text = ''.padEnd(
        MAX_MESSAGE_LENGTH - 40,
        'Încă mă doare măseaua. Și noaptea. ',
      );
      await stage.type(stage.t('chat.write'), text);
    },
  },
  {
    name: 'options',
    as: logins.patient,
    async show(stage) {
      await openThread(stage);
      await stage.press(stage.t('chat.options'));
    },
  },
  {
    name: 'report',
    as: logins.patient,
    async show(stage) {
      await openThread(stage);
      await chooseOption(stage, 'chat.report');
      await stage.page.getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'block',
    as: logins.patient,
    async show(stage) {
      await openThread(stage);
      await chooseOption(stage, 'chat.block');
    },
  },
  {
    name: 'thread-blocked',
    as: logins.dentist,
    async show(stage) {
      await openThread(stage, /The new filling/);
      // The server refuses text with a NUL in it, which shows a failed message.
      await send(stage, 'Come by tomorrow and I will adjust it.\0');
      await chooseOption(stage, 'chat.block');
      await stage.press(stage.t('chat.block'));
    },
  },
  {
    name: 'thread-empty',
    as: logins.patient,
    async show(stage) {
      const { request } = stage.page;
      const { items } = await (await request.get('/dentists')).json();
      await request.post('/conversations', {
        data: { dentistId: items[0].id },
      });
      await openThread(stage, new RegExp(stage.t('chat.noMessages')));
    },
  },
  {
    name: 'thread-deleted',
    as: 'newDentist',
    async show(stage) {
      const deleteAccount = await addPassingPatient(stage);
      await openList(stage);
      await stage.press(new RegExp(stage.t('chat.noMessages')));
      await send(stage, 'Please bring your last X-ray.');
      await stage.page
        .getByLabel(new RegExp(`${stage.t('chat.delivery.sent')}$`))
        .waitFor();
      await deleteAccount();
    },
  },
];
