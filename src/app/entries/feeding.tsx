import { EntryRoute } from '../../components/entries/EntryRoute';
import { FeedingForm } from '../../components/feeding/FeedingForm';

export default function FeedingEntryRoute() {
  return <EntryRoute kind="feeding" renderForm={(props) => <FeedingForm {...props} />} />;
}
