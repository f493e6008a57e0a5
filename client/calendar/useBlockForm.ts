import { blockBody, type Block } from '@molaro/core/api/calendar';
import { dateField } from '@molaro/core/api/fields';
import { timeField } from '@molaro/core/api/workingHours';
import { clinicDateOf, clinicTimeOf, instantOf } from '@molaro/core/clinicTime';
import { toIsoString } from '@molaro/core/time';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import * as z from 'zod';
import { ApiError } from '../connection/ApiError';
import { formResolver } from '../formResolver';
import { useBlockTime } from '../queries/calendar';
import { timeAt, workingDayOf } from './grid';
import { useCalendarWords } from './useCalendarWords';
import { useSchedule } from './useSchedule';
import { timesOf, type TimeDraft } from './visitTime';

export const blockEdges = ['start', 'end'] as const;

// Named as in the API's schema, so that its objections land on these fields.
interface Fields {
  isWholeDays: boolean;
  startAt: { date: string; time: string };
  endAt: { date: string; time: string };
  note: string;
}

function stretchedToWholeDays(fields: Fields): Fields {
  return {
    ...fields,
    startAt: { ...fields.startAt, time: '00:00' },
    endAt: { ...fields.endAt, time: '24:00' },
  };
}

function formSchemaFor(timezone: string) {
  const edge = z
    .object({ date: dateField, time: timeField })
    .transform(({ date, time }) =>
      toIsoString(instantOf(date, time, timezone)),
    );
  return z
    .custom<Fields>()
    .overwrite(fields =>
      fields.isWholeDays ? stretchedToWholeDays(fields) : fields,
    )
    .pipe(
      z.object({
        isWholeDays: z.boolean(),
        startAt: edge,
        endAt: edge,
        note: z.string(),
      }),
    )
    .transform(({ startAt, endAt, note }): z.input<typeof blockBody> => ({
      startAt,
      endAt,
      note,
    }))
    .pipe(blockBody);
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
    resolver: formResolver(formSchemaFor(timezone)),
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
