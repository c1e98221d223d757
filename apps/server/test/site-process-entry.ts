// `swapshelf serve` or `swapshelf worker`, with a clock that the parent can move forward.
import { serve } from '../src/cli/serve.ts';
import { worker } from '../src/cli/worker.ts';

const { command, flags } = JSON.parse(process.argv[2]);
let offset = 0;
const clock = { now: () => new Date(Date.now() + offset) };
const site = await { serve, worker }[command](flags, { clock });

process.on('disconnect', () => process.exit(1));
process.on('message', async ({ advanceMs = 0, scheduled }) => {
  offset += advanceMs;
  if (scheduled) await site.jobs.consumers.get(scheduled).run([]);
  process.send('done');
});
process.send({ port: site.config.port });
