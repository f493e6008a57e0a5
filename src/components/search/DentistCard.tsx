import type { Dentist } from '@molaro/core/api/dentists';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Touchable } from '../common/Touchable';
import { DentistSummary } from './DentistSummary';
import { NextFreeTimes } from './NextFreeTimes';

export const DentistCard = memo(function DentistCard({
  dentist,
}: {
  dentist: Dentist;
}) {
  const navigation = useNavigation();
  const { id: dentistId, distanceKm } = dentist;
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('DentistDetail', { dentistId, distanceKm })
        }
      >
        <DentistSummary
          dentist={dentist}
          distanceKm={distanceKm}
          showsAddress
        />
      </Touchable>
      <Divider />
      <NextFreeTimes dentist={dentist} />
    </Card>
  );
});
