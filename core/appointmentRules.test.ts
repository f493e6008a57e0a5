import { describe, expect, test } from 'vitest';
import {
  allowedActions,
  objectionToReschedule,
  objectionToStatus,
} from './appointmentRules';
import { appointmentStatuses, roles } from './vocabulary';

const visit = status => ({
  status,
  startAt: '2027-02-01T10:00:00Z',
  endAt: '2027-02-01T10:30:00Z',
});

const moments = {
  'two hours before': new Date('2027-02-01T08:00:00Z'),
  'just under two hours before': new Date('2027-02-01T08:00:01Z'),
  'at the start': new Date('2027-02-01T10:00:00Z'),
  'at the end': new Date('2027-02-01T10:30:00Z'),
};

const beforeStart = ['two hours before', 'just under two hours before'];
const allowed = {
  'dentist requested confirmed': beforeStart,
  'dentist requested declined': Object.keys(moments),
  'dentist requested cancelled': beforeStart,
  'dentist confirmed cancelled': beforeStart,
  'dentist confirmed completed': ['at the end'],
  'dentist confirmed no_show': ['at the end'],
  'patient requested cancelled': ['two hours before'],
  'patient confirmed cancelled': ['two hours before'],
};

describe.each(roles)('a %s', role => {
  for (const from of appointmentStatuses) {
    for (const to of appointmentStatuses.filter(status => status !== from)) {
      const expected = allowed[`${role} ${from} ${to}`] ?? [];
      const name =
        expected.length > 0
          ? `may turn ${from} into ${to} ${expected.join(' or ')}`
          : `may never turn ${from} into ${to}`;

      test(name, () => {
        const when = Object.keys(moments).filter(
          moment => !objectionToStatus(visit(from), to, role, moments[moment]),
        );
        expect(when).toEqual(expected);
      });
    }
  }
});

test('repeating a cancellation raises no objection, even once it is too late to cancel', () => {
  expect(
    objectionToStatus(
      visit('cancelled'),
      'cancelled',
      'patient',
      moments['at the end'],
    ),
  ).toBeUndefined();
});

test('a patient cannot repeat what only a dentist may do', () => {
  expect(
    objectionToStatus(
      visit('confirmed'),
      'confirmed',
      'patient',
      moments['two hours before'],
    ),
  ).toBe('wrong_role');
});

test('a request cannot be moved into the past', () => {
  expect(
    objectionToReschedule(
      visit('requested'),
      '2027-02-01T07:00:00Z',
      moments['two hours before'],
    ),
  ).toBe('time_passed');
});

test.each([
  [
    'dentist',
    'requested',
    'two hours before',
    ['accept', 'decline', 'cancel', 'reschedule'],
  ],
  [
    'dentist',
    'confirmed',
    'at the end',
    ['complete', 'markNoShow', 'reschedule'],
  ],
  ['dentist', 'cancelled', 'two hours before', []],
  ['patient', 'confirmed', 'two hours before', ['cancel', 'askToMove']],
  ['patient', 'confirmed', 'just under two hours before', []],
])(
  'a %s looking at a %s visit %s is offered %j',
  (role, status, moment, expected) => {
    const actions = allowedActions(visit(status), role, moments[moment]);
    expect(Object.keys(actions).filter(name => actions[name])).toEqual(
      expected,
    );
  },
);
