import { Button, Divider, Group, Stack, Switch, Text } from '@mantine/core';
import { usePracticeOptions } from '@molaro/client/account/profileSettings';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { SectionCard } from '../common/SectionCard';

export function PracticeOptionsSection() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { offersEarlierTimes, recallChoices, change } = usePracticeOptions();
  return (
    <SectionCard title={t('account.practice.title')}>
      <Stack>
        <Switch
          label={t('account.practice.earlier')}
          description={t('account.practice.earlierHint')}
          labelPosition="left"
          styles={{ labelWrapper: { flex: 1 } }}
          checked={offersEarlierTimes}
          disabled={isOffline}
          onChange={event =>
            change.mutate({ offersEarlierTimes: event.target.checked })
          }
        />
        <Divider />
        <div>
          <Text>{t('account.practice.recall')}</Text>
          <Text size="sm" c="dimmed">
            {t('account.practice.recallHint')}
          </Text>
        </div>
        <Group role="group" aria-label={t('account.practice.recall')} gap="xs">
          {recallChoices.map(({ label, isChosen, choose }) => (
            <Button
              key={label}
              aria-pressed={isChosen}
              variant={isChosen ? 'filled' : 'outline'}
              size="sm"
              radius="xl"
              disabled={isOffline}
              onClick={choose}
            >
              {label}
            </Button>
          ))}
        </Group>
        <FailureAlert error={change.error} />
      </Stack>
    </SectionCard>
  );
}
