import { expect, it } from 'vitest';
import { describeApi } from '../../dev/openapi';

it('keeps docs/openapi.json current (`npm run openapi` rewrites it)', async () => {
  await expect(
    `${JSON.stringify(describeApi(), null, 2)}\n`
  ).toMatchFileSnapshot('../../docs/openapi.json');
});
