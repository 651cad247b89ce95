// The Office of the Federal Register's copy of 33 CFR part 117.

import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';
import { fetchText } from './fetchText';

export interface RegulationSource {
  /** The latest date for which title 33 is published. Today's may not be. */
  currentDate(): Promise<string>;
  /** A section's paragraphs as plain text, in order. */
  readSection(section: string, date: string): Promise<string[]>;
}

const titlesSchema = z.object({
  titles: z.array(
    z.object({ number: z.number(), up_to_date_as_of: z.unknown().optional() })
  ),
});

function parseSection(xml: string, section: string): string[] {
  const element = DomUtils.findOne(
    ({ name, attribs }) => name === 'DIV8' && attribs.N === section,
    parseDocument(xml, { xmlMode: true }).children
  );
  if (!element) throw new Error(`The reply holds no section ${section}`);
  return DomUtils.getElementsByTagName('P', element).map(paragraph =>
    DomUtils.textContent(paragraph).replace(/\s+/g, ' ').trim()
  );
}

export function regulationSource(url: string): RegulationSource {
  const base = url.replace(/\/$/, '');
  return {
    async currentDate() {
      const body = await fetchText(`${base}/titles.json`);
      const { titles } = titlesSchema.parse(JSON.parse(body));
      const title = titles.find(({ number }) => number === 33);
      return z.iso.date().parse(title?.up_to_date_as_of);
    },
    async readSection(section, date) {
      const xml = await fetchText(
        `${base}/full/${date}/title-33.xml?part=117&section=${section}`
      );
      return parseSection(xml, section);
    },
  };
}
