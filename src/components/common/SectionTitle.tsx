import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="strong" colour="heading">
      {children}
    </AppText>
  );
}
