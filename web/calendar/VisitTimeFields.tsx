import {
  Chip,
  Input,
  NativeSelect,
  SimpleGrid,
  Text,
  TextInput,
} from '@mantine/core';
import { useVisitTimeFields } from '@molaro/client/calendar/useVisitTimeFields';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { useTranslation } from 'react-i18next';
import { TimeInput } from '../common/TimeInput';
import classes from './VisitTimeFields.module.css';
import { Warning } from './Warning';

export function VisitTimeFields({ movedId }: { movedId?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const errorText = useErrorText();
  const { date, time, minutes, durations, freeTimes, warning } =
    useVisitTimeFields(movedId);
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <TextInput
          type="date"
          label={t('common.date')}
          error={errorText.ofField(date.fieldState.error)}
          {...date.field}
        />
        <TimeInput
          label={t('common.time')}
          error={errorText.ofField(time.fieldState.error)}
          {...time.field}
        />
        <NativeSelect
          label={t('calendar.duration')}
          data={durations.map(duration => ({
            value: String(duration),
            label: formats.duration(duration),
          }))}
          error={errorText.ofField(minutes.fieldState.error)}
          {...minutes.field}
          onChange={({ target }) =>
            minutes.field.onChange(Number(target.value))
          }
        />
      </SimpleGrid>
      {warning && <Warning>{warning}</Warning>}
      {freeTimes && (
        <Input.Wrapper label={t('calendar.freeTimes')} labelElement="div">
          <SimpleGrid
            minColWidth="4rem"
            role="radiogroup"
            aria-label={t('calendar.freeTimes')}
            spacing={6}
          >
            <Chip.Group value={time.field.value} onChange={time.field.onChange}>
              {freeTimes.map(free => (
                <Chip
                  key={free}
                  name="freeTime"
                  value={free}
                  classNames={{ label: classes.freeTime }}
                  icon={null}
                >
                  {free}
                </Chip>
              ))}
            </Chip.Group>
          </SimpleGrid>
          {freeTimes.length === 0 && (
            <Text size="sm" c="dimmed">
              {t('calendar.noFreeTimes')}
            </Text>
          )}
        </Input.Wrapper>
      )}
    </>
  );
}
