// Property tests draw the same cases on every run, unless TEST_SEED is set.

import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 117) });
