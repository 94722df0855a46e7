import { VenueForm } from '../../components/venues/VenueForm';

export default function NewVenueRoute() {
  return <VenueForm />;
}
