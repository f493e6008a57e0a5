import { Center } from '@mantine/core';

const LARGEST_SHOWN = 99;

export function CountBadge({ count }: { count: number }) {
  if (count === 0) {
    return null;
  }
  return (
    <Center
      component="span"
      h={18}
      miw={18}
      px={5}
      bdrs="xl"
      bg="red"
      c="white"
      fz={11}
      fw={700}
    >
      {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
    </Center>
  );
}
