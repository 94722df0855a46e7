import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from '../../src/components/ui/ListRow';

it.each([
  [1, 1],
  [1.3, 2],
])('limits a one-line row at fontScale %d to %i lines', (fontScale, expectedLineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ListRow title="Gravel bar" numberOfLines={1} />);
  expect(screen.getByText('Gravel bar')).toHaveProp('numberOfLines', expectedLineCount);
});
