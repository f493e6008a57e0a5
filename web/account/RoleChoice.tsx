import { SimpleGrid, Text, Title, UnstyledButton } from '@mantine/core';
import { roles, type Role } from '@molaro/core/vocabulary';
import { CalendarDays, Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ToothDrawing } from '../common/ToothDrawing';
import classes from './RoleChoice.module.css';

const icons = { patient: Search, dentist: CalendarDays };

export function RoleChoice({ onChoose }: { onChoose(role: Role): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Title order={1} ta="center">
        {t('account.setup.roleQuestion')}
      </Title>
      <Text c="dimmed" ta="center">
        {t('account.setup.roleIsFinal')}
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }} mt="lg">
        {roles.map(role => (
          <UnstyledButton
            key={role}
            className={classes.choice}
            onClick={() => onChoose(role)}
          >
            <ToothDrawing icon={icons[role]} />
            <Text span size="lg" fw={600} c="teal">
              {t(`account.setup.${role}`)}
            </Text>
            <Text span size="sm" c="dimmed">
              {t(`account.setup.${role}Hint`)}
            </Text>
          </UnstyledButton>
        ))}
      </SimpleGrid>
    </>
  );
}
