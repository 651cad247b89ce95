// Two things that libraries expect of React Native and its web build lacks.

import { Platform, TextInput } from 'react-native';

// From this version on, gifted-charts draws gradients without a native package.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});

// The sheet calls this on blur. The web build has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
