import logoUrl from '../assets/logo.svg';

/** Decoration: the app's name is written beside it. */
export function Logo({ size }: { size: number }) {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}
