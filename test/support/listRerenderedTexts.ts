import { screen } from '@testing-library/react-native';

function listTextElements() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'Text');
}

/** The content of each Text that `runAction` mounts or renders again. A render creates new props. */
export async function listRerenderedTexts(runAction) {
  const previousProps = new Set(listTextElements().map(({ props }) => props));
  await runAction();
  return listTextElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ children }) => children.join(''));
}
