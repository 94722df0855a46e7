import { PastTripForm } from '../../components/session/PastTripForm';

export default function PastTripRoute() {
  return <PastTripForm />;
}
