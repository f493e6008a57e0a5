import type { ReactNode } from 'react';
import classes from './Page.module.css';
import { useTabTitle } from './useTabTitle';

interface Props {
  /** For the browser's tab. */
  title: string;
  children: ReactNode;
}

/** A page beside the sidebar: a column that scrolls, or that a child with `flex: 1` fills. */
export function Page({ title, children }: Props) {
  useTabTitle(title);
  return <div className={classes.page}>{children}</div>;
}
