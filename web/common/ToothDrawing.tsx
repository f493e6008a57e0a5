import { palette } from '@molaro/client/palette';
import type { LucideIcon } from 'lucide-react';

/** The logo's tooth, with a badge that names the subject. */
export function ToothDrawing({ icon: Icon }: { icon: LucideIcon }) {
  return (
    <svg aria-hidden width={144} height={128} viewBox="-4 0 72 64">
      <circle cx={32} cy={32} r={31} fill={palette.bandStart} opacity={0.14} />
      <path
        d="M32 17c-5-4-17-4-17 9 0 7 4 10 5 18 1 8 7 9 8 1 .5-4 2-6 4-6s3.5 2 4 6c1 8 7 7 8-1 1-8 5-11 5-18 0-13-12-13-17-9zM20 26c0-4 2-6 5-6"
        fill={palette.card}
        stroke={palette.bandStart}
        strokeWidth={1.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <circle cx={54} cy={50} r={11} fill={palette.action} />
      <Icon x={48} y={44} size={12} color={palette.onAction} />
    </svg>
  );
}
