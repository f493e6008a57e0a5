import { blockBody, type Block } from '@molaro/core/api/calendar';
import { dateField } from '@molaro/core/api/fields';
import { timeField } from '@molaro/core/api/workingHours';
import {
  clinicDateOf,
  clinicTimeOf,
  instantOf,
  intervalOfDates,
} from '@molaro/core/clinicTime';
import { isoTimesOf } from '@molaro/core/intervals';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import * as z from 'zod';
import { ApiError } from '../connection/ApiError';
import { formResolver } from '../formResolver';
import { useBlockTime } from '../queries/calendar';
import { timeAt, workingDayOf } from './grid';
import { useCalendarWords } from './useCalendarWords';
import { useSchedule } from './useSchedule';
import { timesOf, type TimeDraft } from './visitTime';

const edgeSchema = z.object({ date: dateField, time: timeField });

// The fields are named as in the API's schema, so that its objections land on them.
const fieldsSchema = z.object({
  isWholeDays: z.boolean(),
  startAt: edgeSchema,
  endAt: edgeSchema,
  note: z.string(),
});
type Fields = z.output<typeof fieldsSchema>;

export const blockEdges = ['start', 'end'] as const;

function bodyOf(
  { isWholeDays, startAt, endAt, note }: Fields,
  timezone: string,
): z.input<typeof blockBody> {
  const interval = isWholeDays
    ? intervalOfDates(startAt.date, endAt.date, timezone)
    : {
        start: instantOf(startAt.date, startAt.time, timezone),
        end: instantOf(endAt.date, endAt.time, timezone),
      };
  return { ...isoTimesOf(interval), note };
}

function errorsOf(edge: FieldErrors<Fields>['startAt']) {
  return { dateError: edge?.date ?? edge, timeError: edge?.time };
}

export function useBlockForm(
  draft: TimeDraft,
  onBlocked: (block: Block) => void,
) {
  const words = useCalendarWords();
  const schedule = useSchedule();
  const { timezone } = schedule;
  const {
    date,
    time = timeAt(workingDayOf(schedule).start),
    minutes = 60,
  } = draft;
  const { endAt } = timesOf({ date, time, minutes }, timezone);
  const save = useBlockTime();
  const form = useForm({
    resolver: formResolver(
      fieldsSchema
        .transform(fields => bodyOf(fields, timezone))
        .pipe(blockBody),
    ),
    defaultValues: {
      isWholeDays: false,
      startAt: { date, time },
      endAt: {
        date: clinicDateOf(endAt, timezone),
        time: clinicTimeOf(endAt, timezone),
      },
      note: '',
    },
  });
  const [isWholeDays, start, end] = useWatch({
    control: form.control,
    name: ['isWholeDays', 'startAt', 'endAt'],
  });
  const { errors, isSubmitted } = form.formState;
  const refusal = save.error instanceof ApiError ? save.error.reply : undefined;
  const changed = { shouldValidate: isSubmitted };

  function changeEnd(next: Fields['endAt']) {
    form.setValue('endAt', next, changed);
  }

  /** A block within one day stays within one day. */
  function changeStart(next: Fields['startAt']) {
    form.setValue('startAt', next, changed);
    changeEnd(end.date === start.date ? { ...end, date: next.date } : end);
  }

  return {
    form,
    isWholeDays,
    edges: {
      start: {
        value: start,
        onChange: changeStart,
        ...errorsOf(errors.startAt),
      },
      end: { value: end, onChange: changeEnd, ...errorsOf(errors.endAt) },
    },
    submit: form.handleSubmit(body =>
      save.mutate(body, { onSuccess: onBlocked }),
    ),
    save,
    /** The appointments that made the server refuse. */
    inTheWay: refusal?.appointments?.map(visit => ({
      id: visit.id,
      patientName: visit.patientName,
      period: words.period(visit),
    })),
  };
}
