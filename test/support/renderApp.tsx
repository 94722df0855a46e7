import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/components/shell/AppProviders';

/** Renders the real routes on `services`. It turns on Jest's fake timers. */
export function renderApp(services, initialUrl = '/') {
  return renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}
