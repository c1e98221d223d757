import { chmodSync, cpSync, globSync, readFileSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { build as bundleForWeb } from 'vite';
import { writeLanguageLists } from './languages.ts';
import { root } from './run.ts';

process.chdir(root);

async function buildServer() {
  for (const path of globSync('dist/{*.js,migrations,assets}')) rmSync(path, { recursive: true });
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  await build({
    entryPoints: ['apps/server/src/main.ts'],
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: Object.keys(dependencies),
  });
  for (const folder of ['migrations', 'assets']) {
    cpSync(join('apps/server', folder), join('dist', folder), { recursive: true });
  }
  cpSync('scripts/launcher.js', 'dist/cli.js');
  chmodSync('dist/cli.js', 0o755);
}

async function buildWebApp() {
  await bundleForWeb({ configFile: 'apps/mobile/vite.config.mts', logLevel: 'warn' });
  const compressible = globSync('dist/web/**/*.{js,css,html,json,svg,webmanifest}');
  await Promise.all(
    compressible.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

await writeLanguageLists();
await buildServer();
if (!process.argv.includes('--server-only')) await buildWebApp();
