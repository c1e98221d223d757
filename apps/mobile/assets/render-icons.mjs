// Run with `node assets/render-icons.mjs` after changing mark.svg.
import { join } from 'node:path';
import sharp from 'sharp';

const BLUE = '#10249A';
const here = import.meta.dirname;

/** `share` is how much of the square the mark takes: masked icons need a wide margin. */
async function render(file, size, { share = 1, background, white } = {}) {
  const inner = Math.round(size * share);
  const mark = sharp(join(here, 'mark.svg'), { density: 800 }).resize(inner);
  const input = await (white ? mark.linear([0, 0, 0], [255, 255, 255]) : mark).png().toBuffer();
  const canvas = background ? { channels: 3, background } : { channels: 4, background: '#0000' };
  await sharp({ create: { width: size, height: size, ...canvas } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(join(here, file));
}

await render('icon.png', 1024, { share: 0.92, background: BLUE });
await render('mark.png', 1024, { share: 0.6 });
await render('notification.png', 96, { white: true });
await render('../public/icon-192.png', 192, { share: 0.78, background: BLUE });
await render('../public/icon-512.png', 512, { share: 0.78, background: BLUE });
