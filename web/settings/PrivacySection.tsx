import { Card } from '@mantine/core';
import { DeletionCard } from '../account/DeletionCard';
import { ExportCard } from '../account/ExportCard';
import { PrivacyNotes } from '../account/PrivacyNotes';

export function PrivacySection() {
  return (
    <>
      <ExportCard />
      <DeletionCard />
      <Card>
        <PrivacyNotes />
      </Card>
    </>
  );
}
