import { Anchor, Button, List } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Warning } from './Warning';

const PAGE_SIZE = 10;

interface Props {
  visits: { id: string; patientName: string; period: string }[];
  onOpen(id: string): void;
}

/** The appointments that a block would cover. A long holiday can have hundreds. */
export function InTheWayList({ visits, onOpen }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <Warning>
      {t('calendar.block.inTheWay')}
      <List size="sm" listStyleType="none" p={0}>
        {visits.slice(0, shown).map(({ id, patientName, period }) => (
          <List.Item key={id}>
            <Anchor
              component="button"
              type="button"
              py="xs"
              ta="left"
              fw={600}
              inherit
              onClick={() => onOpen(id)}
            >
              {patientName} · {period}
            </Anchor>
          </List.Item>
        ))}
      </List>
      {visits.length > shown && (
        <Button
          variant="outline"
          size="sm"
          onClick={() => setShown(shown + PAGE_SIZE)}
        >
          {t('common.showMore')}
        </Button>
      )}
    </Warning>
  );
}
