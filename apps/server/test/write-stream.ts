import { setTimeout } from 'node:timers/promises';
import { adBody } from './ads.ts';

/**
 * Publishes ads and sells every third, without pause, until stopped. `acknowledged` holds what the
 * site has confirmed: each ad's description, and whether it is known to be sold.
 */
export async function startWriting(member, { writers = 3, pauseMs = 0 } = {}) {
  const body = await adBody(member);
  const acknowledged = new Map();
  let running = true;
  let count = 0;

  async function writeOnce() {
    const number = count++;
    const description = `Copy ${number}`;
    const { status, body: ad } = await member.post('/ads', { ...body, description });
    if (status !== 201) throw new Error(`Refused with ${status}`);
    acknowledged.set(ad.id, { description });
    if (number % 3 === 0 && (await member.post(`/ads/${ad.id}/sold`, {})).status === 200) {
      acknowledged.set(ad.id, { description, status: 'sold' });
    }
  }

  async function keepWriting() {
    while (running)
      await writeOnce().then(
        () => setTimeout(pauseMs),
        () => setTimeout(100),
      );
  }

  const loops = Array.from({ length: writers }, keepWriting);
  return {
    acknowledged,
    async stop() {
      running = false;
      await Promise.all(loops);
    },
  };
}

/** The acknowledged ads that are missing or differ, read back through the API. */
export async function lostWrites(member, acknowledged) {
  const lost = [];
  for (const [id, expected] of acknowledged) {
    const { body } = await member.get(`/ads/${id}`);
    if (Object.entries(expected).some(([field, value]) => body[field] !== value)) lost.push(id);
  }
  return lost;
}
