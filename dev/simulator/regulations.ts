// The federal register's API. It is down until a test publishes a section:
// made-up text must never appear in the preview as the official one.

import { toIso, DAY } from '@spanlight/shared';
import { z } from 'zod';
import type { SimContext, SimPart } from './part';

const sectionSchema = z.object({
  section: z.string(),
  paragraphs: z.array(z.string()),
});

export function simulateRegulations({
  router,
  url,
  clock,
}: SimContext): SimPart {
  const sections = new Map<unknown, string>();
  const publishedOn = (): string => toIso(clock.now() - 2 * DAY).slice(0, 10);

  router.post('/regulations', (request, response) => {
    const { section, paragraphs } = sectionSchema.parse(request.body);
    const body = paragraphs.map(text => `<P>${text}</P>`).join('\n');
    sections.set(section, `<DIV5><DIV8 N="${section}">${body}</DIV8></DIV5>`);
    response.json({ date: publishedOn() });
  });

  router.get('/regulations/titles.json', (_request, response) => {
    if (sections.size === 0) return void response.sendStatus(503);
    response.json({
      titles: [{ number: 33, up_to_date_as_of: publishedOn() }],
    });
  });

  router.get('/regulations/full/:date/title-33.xml', (request, response) => {
    const xml = sections.get(request.query.section);
    if (!request.acceptsEncodings('gzip')) response.sendStatus(406);
    else if (!xml || request.params.date > publishedOn())
      response.sendStatus(404);
    else response.type('xml').send(xml);
  });

  return { settings: { REGULATIONS_URL: `${url}/regulations` } };
}
