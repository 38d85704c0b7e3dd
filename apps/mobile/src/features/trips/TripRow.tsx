import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@sdt/core';
import { ListRow } from '../../ui';
import { datesText } from './dates-text';

export function TripRow({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Trip', { id: trip.id });
  return <ListRow icon="trip" title={trip.city.name} subtitle={datesText(trip)} onPress={open} />;
}
