import { screen } from '@testing-library/react-native';

import type { TestElement } from './elements';

/** Returns `root` and its descendants, without the components that only compose others. */
export function listHostElements(root: TestElement): TestElement[] {
  return root.findAll((element: TestElement) => typeof element.type === 'string');
}

/** Returns the host elements that `action` mounts or re-renders, which gives them new props. */
export async function trackRenders(action: () => Promise<unknown>): Promise<TestElement[]> {
  const previousProps = new Set(listHostElements(screen.root).map((element) => element.props));
  await action();
  return listHostElements(screen.root).filter((element) => !previousProps.has(element.props));
}
