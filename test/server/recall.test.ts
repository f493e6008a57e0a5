import { expect } from 'vitest';
import { ok } from '../support/http';
import { signUpDentist, saveClinic } from '../support/people';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { confirmedVisit, setStatus } from '../support/visits';

const DUE = '2027-03-01 12:00';

/** The dentist recalls after a month, and the patient's last visit was on 1 February. */
const recallTest = test.extend({
  async dentist({ world, patient }, provide) {
    const dentist = await signUpDentist(world, { recallMonths: 1 });
    await attend(world, patient, dentist, '2027-02-01 10:00');
    await provide(dentist);
  },
});

async function attend(world, patient, dentist, when) {
  const visit = await confirmedVisit(patient, dentist, when);
  await world.setTime(visit.endAt);
  await setStatus(dentist, visit, 'completed');
}

async function recallsBy(world, now, patient, dentist) {
  await world.setTime(at(now));
  await Promise.all([world.runJob('recalls'), world.runJob('recalls')]);
  const { items } = await ok(patient.get('/notifications'));
  return items.filter(
    item => item.kind === 'recall' && item.dentistId === dentist.id,
  ).length;
}

recallTest(
  'a patient who is due gets one notice, however often the job runs',
  async ({ world, patient, dentist }) => {
    await recallsBy(world, DUE, patient, dentist);
    expect(await recallsBy(world, '2027-04-05 10:00', patient, dentist)).toBe(
      1,
    );
  },
);

recallTest(
  'nobody is recalled before the interval has passed',
  async ({ world, patient, dentist }) => {
    expect(await recallsBy(world, '2027-02-28 10:00', patient, dentist)).toBe(
      0,
    );
  },
);

recallTest(
  'nobody is recalled at night',
  async ({ world, patient, dentist }) => {
    expect(await recallsBy(world, '2027-03-01 23:00', patient, dentist)).toBe(
      0,
    );
  },
);

recallTest(
  'a patient with a visit booked is not recalled',
  async ({ world, patient, dentist }) => {
    await confirmedVisit(patient, dentist, '2027-04-01 10:00');
    expect(await recallsBy(world, DUE, patient, dentist)).toBe(0);
  },
);

recallTest(
  'a patient who turned such notices off is not recalled',
  async ({ world, patient, dentist }) => {
    await patient.patch('/me/preferences', { recallEnabled: false });
    expect(await recallsBy(world, DUE, patient, dentist)).toBe(0);
  },
);

recallTest(
  'a dentist without an interval recalls nobody',
  async ({ world, patient, dentist }) => {
    await ok(saveClinic(dentist, { recallMonths: null }));
    expect(await recallsBy(world, DUE, patient, dentist)).toBe(0);
  },
);

recallTest(
  'the next completed visit starts the interval again',
  async ({ world, patient, dentist }) => {
    await recallsBy(world, DUE, patient, dentist);
    await attend(world, patient, dentist, '2027-03-02 10:00');
    expect(await recallsBy(world, '2027-04-05 10:00', patient, dentist)).toBe(
      2,
    );
  },
);

recallTest(
  'the patient list can be narrowed to those who are due',
  async ({ world, patient, otherPatient, dentist }) => {
    await attend(world, otherPatient, dentist, '2027-02-15 10:00');
    await world.setTime(at(DUE));
    expect((await dentist.get('/patients?due=true')).body.items).toMatchObject([
      { id: patient.id, dueForRecall: true },
    ]);
  },
);
