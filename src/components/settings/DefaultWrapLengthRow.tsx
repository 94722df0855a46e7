import { router } from 'expo-router';

import { formatQuantity } from '../../domain/units/formatQuantity';
import { LENGTH_DISPLAY_UNITS } from '../../domain/units/units';
import { useSetting } from '../../hooks/useSetting';
import { SettingRow } from './SettingRow';

export function DefaultWrapLengthRow() {
  const defaultWrapM = useSetting('defaultWrapM');
  const displayUnit = LENGTH_DISPLAY_UNITS[useSetting('lengthUnit')];
  return (
    <SettingRow
      title="Default wrap length"
      icon="arrow-expand-horizontal"
      valueLabel={formatQuantity(defaultWrapM, displayUnit)}
      onPress={() => router.navigate('/default-wrap-length')}
    />
  );
}
