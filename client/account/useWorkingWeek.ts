import type { WorkingRange } from '@molaro/core/api/workingHours';
import { MAX_WORKING_RANGES } from '@molaro/core/limits';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useFormats } from '../formats/useFormats';
import { useErrorText } from '../strings/useErrorText';
import type { HoursForm } from './profileForms';
import { addRange, closeDays, copyDay, WEEKDAYS } from './weekEdits';

const RANGES_A_DAY = MAX_WORKING_RANGES / WEEKDAYS.length;
const FRIDAY = 5;

export type WorkingDay = ReturnType<typeof useWorkingWeek>[number];
export type EditableRange = WorkingDay['ranges'][number];

/** The form's flat list of ranges as seven days, each with what can be done to it. */
export function useWorkingWeek({ control }: HoursForm) {
  const formats = useFormats();
  const errorText = useErrorText();
  const { field, formState } = useController({ control, name: 'workingHours' });
  const week = field.value;
  const setWeek: (changed: WorkingRange[]) => void = field.onChange;

  const ranges = week.map((range, index) => {
    const errors = formState.errors.workingHours?.[index];
    return {
      ...range,
      error: errorText.ofField(errors?.start ?? errors?.end),
      change: (times: Partial<WorkingRange>) =>
        setWeek(
          week.map(other => (other === range ? { ...range, ...times } : other)),
        ),
      remove: () => setWeek(week.filter(other => other !== range)),
    };
  });

  return WEEKDAYS.map(weekday => {
    const ownRanges = ranges.filter(range => range.weekday === weekday);
    return {
      weekday,
      name: formats.weekdayName(weekday),
      ranges: ownRanges,
      isOpen: ownRanges.length > 0,
      canAddRange: ownRanges.length < RANGES_A_DAY,
      setOpen: (isOpen: boolean) =>
        setWeek(isOpen ? addRange(week, weekday) : closeDays(week, [weekday])),
      addRange: () => setWeek(addRange(week, weekday)),
      copyTo: (targets: number[]) => setWeek(copyDay(week, weekday, targets)),
    };
  });
}

/** The days that a day's hours can be copied to. Monday to Friday start out chosen. */
export function useCopyTargets(source: WorkingDay, onCopied: () => void) {
  const formats = useFormats();
  const others = WEEKDAYS.filter(weekday => weekday !== source.weekday);
  const [chosen, setChosen] = useState(
    others.filter(weekday => weekday <= FRIDAY),
  );

  return {
    targets: others.map(weekday => {
      const isChosen = chosen.includes(weekday);
      return {
        name: formats.weekdayName(weekday),
        isChosen,
        toggle: () =>
          setChosen(
            isChosen
              ? chosen.filter(other => other !== weekday)
              : [...chosen, weekday],
          ),
      };
    }),
    canCopy: chosen.length > 0,
    copy() {
      source.copyTo(chosen);
      onCopied();
    },
  };
}
