import { advanceTimers, pressControl } from './interactions';
import { renderApp } from './renderApp';

export const runDeferredQueries = () => advanceTimers(100);

export async function openAnalysis(services) {
  renderApp(services, '/analysis');
  await runDeferredQueries();
}

export async function pressAndLoad(role, name) {
  await pressControl(role, name);
  await runDeferredQueries();
}
