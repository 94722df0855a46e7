import { BaitForm } from '../../components/bait/BaitForm';
import { EntryRoute } from '../../components/entries/EntryRoute';

export default function BaitEntryRoute() {
  return <EntryRoute kind="bait" renderForm={(props) => <BaitForm {...props} />} />;
}
