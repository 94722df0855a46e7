import { EntryRoute } from '../../components/entries/EntryRoute';
import { RigEntryForm } from '../../components/rigs/form/RigEntryForm';

export default function RigEntryRoute() {
  return <EntryRoute kind="rig" renderForm={(props) => <RigEntryForm {...props} />} />;
}
