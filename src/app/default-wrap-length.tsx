import { FormScreen } from '../components/ui/FormScreen';
import { Notice } from '../components/ui/Notice';
import { WrapLengthField } from '../components/venues/WrapLengthField';
import { settingsSchema } from '../domain/settings/settings';
import { useDiaryForm } from '../hooks/useDiaryForm';
import { useSetting } from '../hooks/useSetting';
import { useStores } from '../hooks/useStores';
import { saveSettings } from '../services/database/settingsRepository';

const formSchema = settingsSchema.pick(['defaultWrapM']);

export default function DefaultWrapLengthRoute() {
  const { writeDiary } = useStores();
  const defaultWrapM = useSetting('defaultWrapM');
  const form = useDiaryForm({
    schema: formSchema,
    initialValues: { defaultWrapM },
    onSave: (values) => writeDiary((database) => saveSettings(database, values)),
  });
  return (
    <FormScreen form={form} title="Default wrap length">
      <WrapLengthField control={form.control} name="defaultWrapM" label="Wrap length" />
      <Notice message="One wrap is the gap between your distance sticks. New swims start with this length; the swims you already have keep their own." />
    </FormScreen>
  );
}
