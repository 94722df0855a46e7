import { CatchForm } from '../../components/catches/CatchForm';
import { EntryRoute } from '../../components/entries/EntryRoute';

export default function CatchEntryRoute() {
  return <EntryRoute kind="catch" renderForm={(props) => <CatchForm {...props} />} />;
}
