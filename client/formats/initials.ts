const TITLE = /^(dr|prof|conf|med|univ)(\.|$)/i;

/** `IM` for `Dr. Ioana Mureșan`. */
export function initialsOf(name: string): string {
  const [first, ...others] = name
    .split(/\s+/)
    .map(word => word.replace(TITLE, ''))
    .filter(word => word !== '');
  return [first, others.pop()]
    .map(word => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}
