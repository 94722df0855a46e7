import { EntryRoute } from '../../components/entries/EntryRoute';
import { RodEventForm } from '../../components/rods/RodEventForm';

export default function RodEventRoute() {
  return <EntryRoute kind="rod" renderForm={(props) => <RodEventForm {...props} />} />;
}
