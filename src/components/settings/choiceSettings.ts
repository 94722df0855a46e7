import { MAP_VIEW_LABELS } from '../../data/labels';
import type { Settings } from '../../domain/settings/settings';
import type { IconName } from '../ui/Icon';
import type { Option } from '../ui/options';

export type ChoiceSettingName = 'weightUnit' | 'lengthUnit' | 'appearance' | 'initialMapView';

interface ChoiceSetting<Name extends ChoiceSettingName> {
  title: string;
  icon: IconName;
  options: (Option<Settings[Name]> & { description: string })[];
}

export const CHOICE_SETTINGS: { [Name in ChoiceSettingName]: ChoiceSetting<Name> } = {
  weightUnit: {
    title: 'Weight',
    icon: 'weight',
    options: [
      { value: 'kg', label: 'kg', description: 'Kilograms, as in 12.5 kg' },
      { value: 'lb', label: 'lb', description: 'Pounds, as in 27.6 lb' },
      { value: 'lb_oz', label: 'lb and oz', description: 'Pounds and ounces, as in 27 lb 9 oz' },
    ],
  },
  lengthUnit: {
    title: 'Depth and distance',
    icon: 'ruler',
    options: [
      { value: 'm', label: 'm', description: 'Metres, as in 2.4 m' },
      { value: 'ft', label: 'ft', description: 'Feet, as in 8 ft' },
    ],
  },
  appearance: {
    title: 'Appearance',
    icon: 'theme-light-dark',
    options: [
      {
        value: 'dark',
        label: 'Dark',
        icon: 'weather-night',
        description: 'Easy on the eyes at night',
      },
      {
        value: 'light',
        label: 'Light',
        icon: 'white-balance-sunny',
        description: 'Clearest in sunshine',
      },
      { value: 'system', label: 'System', icon: 'cellphone', description: 'Follows your phone' },
    ],
  },
  initialMapView: {
    title: 'Map opens in',
    icon: 'map-outline',
    options: [
      {
        value: '3d',
        label: MAP_VIEW_LABELS['3d'],
        icon: 'cube-outline',
        description: 'The relief, to turn and zoom',
      },
      {
        value: '2d',
        label: MAP_VIEW_LABELS['2d'],
        icon: 'map-outline',
        description: 'From above; best on older phones',
      },
      {
        value: 'profile',
        label: MAP_VIEW_LABELS.profile,
        icon: 'chart-areaspline-variant',
        description: 'The bed along one line',
      },
    ],
  },
};
