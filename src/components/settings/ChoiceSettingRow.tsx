import { useState } from 'react';

import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { OptionSheet } from '../ui/OptionSheet';
import { CHOICE_SETTINGS, type ChoiceSettingName } from './choiceSettings';
import { SettingRow } from './SettingRow';

/** Shows a setting's value, and opens a sheet whose selection is saved at once. */
export function ChoiceSettingRow<Name extends ChoiceSettingName>({ name }: { name: Name }) {
  const { title, icon, options } = CHOICE_SETTINGS[name];
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingRow
        title={title}
        icon={icon}
        valueLabel={options.find((option) => option.value === value)?.label ?? value}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(selectedValue) => updateSettings({ [name]: selectedValue })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
