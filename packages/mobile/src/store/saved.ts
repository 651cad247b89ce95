// What the phone keeps between starts. Each record has its own key, so one
// that is damaged is dropped alone. A new format takes a new prefix, and a
// migration from this one.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { bridgeSchema, bridgeStatusSchema } from '@spanlight/shared';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { SpanlightStore, State } from '.';
import { accountSchema } from './account';
import { phoneSlice } from './phone';
import { preferencesSchema } from './preferences';

const PREFIX = 'spanlight.v1.';

const boardSchema = z.object({
  statuses: z.record(z.string(), bridgeStatusSchema),
  heardAt: z.number().nullable(),
  skew: z.number(),
});

function recordsOf({
  bridges,
  phone,
  preferences,
  account,
}: State): Record<string, object> {
  const { list, statuses, heardAt } = bridges;
  return {
    bridges: list,
    board: { statuses, heardAt, skew: phone.skew },
    preferences,
    account,
  };
}

async function read<T>(
  name: string,
  schema: z.ZodType<T>
): Promise<T | undefined> {
  try {
    return schema.parse(
      JSON.parse((await AsyncStorage.getItem(PREFIX + name)) ?? '')
    );
  } catch {
    return undefined;
  }
}

export async function loadSaved(): Promise<Partial<State>> {
  const [list, board, preferences, account] = await Promise.all([
    read('bridges', z.array(bridgeSchema)),
    read('board', boardSchema),
    read('preferences', preferencesSchema),
    read('account', accountSchema),
  ]);
  if (!list || !board) return { preferences, account };

  const { statuses, heardAt, skew } = board;
  return {
    preferences,
    account,
    bridges: {
      list: list.filter(({ id }) => id in statuses),
      statuses,
      heardAt,
    },
    phone: { ...phoneSlice.getInitialState(), skew },
  };
}

export function keepSaved(store: SpanlightStore): void {
  let saved = recordsOf(store.getState());
  store.subscribe(() => {
    const records = recordsOf(store.getState());
    for (const [name, record] of Object.entries(records)) {
      if (shallowEqual(record, saved[name])) continue;
      // A full disk costs the next start its head start, and nothing more.
      AsyncStorage.setItem(PREFIX + name, JSON.stringify(record)).catch(
        () => {}
      );
    }
    saved = records;
  });
}
