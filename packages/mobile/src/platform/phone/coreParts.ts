// The parts that every phone build needs, the moderators' included.

import { createHttpBackend } from '../../services/httpBackend';
import type { CoreParts } from '../parts';
import { keychain } from './keychain';
import { phoneLanguage } from './language';

export function createCoreParts(serverUrl: string): CoreParts {
  return {
    backend: createHttpBackend(serverUrl),
    clock: Date,
    language: phoneLanguage(),
    secrets: keychain,
  };
}
