import { act } from '@testing-library/react-native';

import { openEntryForm } from '../../src/hooks/openEntryForm';
import { renderApp } from './renderApp';

/** Starts the app and opens an entry form over the first tab. */
export async function renderEntryForm(services, kind, params) {
  renderApp(services);
  await act(async () => openEntryForm(kind, params));
}
