// The operator's commands for the banners that free users see.

import type { Ad, Translated } from '@spanlight/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { createAds } from '../services/ads';
import { AD_LIMITS } from '../services/ads/adRules';
import type { WithCore } from './withCore';

type AdOptions = Pick<Ad, 'sponsor' | 'url'> & Translated;

function parseId(value: string): number {
  if (/^\d+$/.test(value)) return Number(value);
  throw new InvalidArgumentError('Give the number that list-ads shows.');
}

function describeAd({ id, sponsor, text, url }: Ad): string {
  return `${id}. ${sponsor} <${url}>\n   en: ${text.en}\n   es: ${text.es}`;
}

export function addAdCommands(program: Command, withCore: WithCore): void {
  const upTo = (part: keyof typeof AD_LIMITS): string =>
    `up to ${AD_LIMITS[part]} characters`;

  program
    .command('add-ad')
    .description('add a banner for everyone but Pro')
    .requiredOption('--sponsor <name>', `who it is from, ${upTo('sponsor')}`)
    .requiredOption('--en <text>', `the English text, ${upTo('text')}`)
    .requiredOption('--es <text>', `the Spanish text, ${upTo('text')}`)
    .requiredOption('--url <address>', 'the https:// page that a tap opens')
    .action(({ sponsor, url, ...text }: AdOptions) =>
      withCore(async core => {
        const { id } = await createAds(core).add({ sponsor, text, url });
        console.log(`Added ad ${id}.`);
      })
    );

  program
    .command('list-ads')
    .description('list the banners')
    .action(() =>
      withCore(async core => {
        const ads = await createAds(core).list();
        console.log(ads.map(describeAd).join('\n') || 'There are no ads.');
      })
    );

  program
    .command('remove-ad')
    .description('remove a banner')
    .argument('<id>', 'its number in list-ads', parseId)
    .action((id: number) =>
      withCore(async core => {
        await createAds(core).remove(id);
        console.log(`Removed ad ${id}.`);
      })
    );
}
