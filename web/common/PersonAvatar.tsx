import { Center } from '@mantine/core';
import { initialsOf } from '@molaro/client/formats/initials';
import { palette } from '@molaro/client/palette';

interface Props {
  name: string;
  size?: number;
}

/** Decoration: the name is written beside it. */
export function PersonAvatar({ name, size = 48 }: Props) {
  return (
    <Center
      aria-hidden
      component="span"
      flex="none"
      w={size}
      h={size}
      bdrs="50%"
      bg={palette.iconTile}
      c="teal"
      fz={Math.round(size / 3)}
      fw={700}
    >
      {initialsOf(name)}
    </Center>
  );
}
