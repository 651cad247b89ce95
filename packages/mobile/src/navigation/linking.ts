// `spanlight://bridge/{id}` opens that bridge, with Home behind it.

import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

export const LINKING: LinkingOptions<Routes> = {
  prefixes: ['spanlight://'],
  config: {
    initialRouteName: 'Home',
    screens: { Home: '', Bridge: 'bridge/:id' },
  },
};
