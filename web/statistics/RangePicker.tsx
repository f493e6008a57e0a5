import { Button, Group, Input, TextInput } from '@mantine/core';
import type { DateRange } from '@molaro/core/api/dateRange';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findRangeProblem, presetRanges, rangeFields } from './ranges';

interface Props {
  today: string;
  range: DateRange;
  onChange(range: DateRange): void;
}

export function RangePicker({ today, range, onChange }: Props) {
  const { t } = useTranslation();
  // Half-typed dates stay here; only a whole, valid range is passed on.
  const [typed, setTyped] = useState<DateRange | null>(null);
  const shown = typed ?? range;
  const problem = findRangeProblem(shown);

  function type(next: DateRange) {
    setTyped(next);
    if (!findRangeProblem(next)) {
      onChange(next);
    }
  }

  function choose(next: DateRange) {
    setTyped(null);
    onChange(next);
  }

  function finishTyping() {
    if (!problem) {
      setTyped(null);
    }
  }

  return (
    <Group gap="sm" align="flex-start">
      <Input.Wrapper
        label={t('statistics.period')}
        labelElement="div"
        mr="auto"
      >
        <Group role="group" aria-label={t('statistics.period')} gap="xs">
          {presetRanges(today).map(({ name, range: preset }) => {
            const isChosen =
              preset.from === shown.from && preset.to === shown.to;
            return (
              <Button
                key={name}
                size="sm"
                radius="xl"
                variant={isChosen ? 'filled' : 'white'}
                aria-pressed={isChosen}
                onClick={() => choose(preset)}
              >
                {t(`statistics.presets.${name}`)}
              </Button>
            );
          })}
        </Group>
      </Input.Wrapper>
      <Group gap="sm" align="flex-start" wrap="nowrap">
        {rangeFields.map(field => (
          <TextInput
            key={field}
            type="date"
            label={t(`statistics.${field}`)}
            w={158}
            value={shown[field]}
            error={
              problem?.field === field && t(`fieldProblems.${problem.code}`)
            }
            onChange={event => type({ ...shown, [field]: event.target.value })}
            onBlur={finishTyping}
          />
        ))}
      </Group>
    </Group>
  );
}
