// Gives the native project its root component, with the parts handed in.

import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../../app.json';

export function registerRoot<P>(
  Root: ComponentType<{ parts: P }>,
  parts: P
): void {
  function RootWithParts(): ReactElement {
    return <Root parts={parts} />;
  }
  AppRegistry.registerComponent(name, () => RootWithParts);
}
