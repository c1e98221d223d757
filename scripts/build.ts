import { createHash } from 'node:crypto';
import { chmodSync, cpSync, existsSync, globSync, readFileSync, rmSync } from 'node:fs';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { expo, root } from './run.ts';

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

function hashOfWebSources() {
  const hash = createHash('sha256');
  const files = globSync(['package-lock.json', 'apps/mobile/**', 'packages/*/src/**'], {
    exclude: ['**/node_modules', '**/*.test.*', 'apps/mobile/{ios,android}'],
  });
  for (const file of files.sort()) {
    if (statSync(file).isFile()) hash.update(file).update(readFileSync(file));
  }
  const buildSettings = Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_/.test(name));
  return hash.update(JSON.stringify(buildSettings.sort())).digest('hex');
}

/** The export takes a minute, so it is skipped while its sources are unchanged. */
function buildWebApp() {
  const stamp = 'dist/web.sha256';
  const sources = hashOfWebSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  rmSync(stamp, { force: true });
  expo('export', '--platform', 'web', '--output-dir', join(root, 'dist/web'));
  for (const file of globSync('dist/web/**/*.{js,css,html,json,svg,webmanifest}')) {
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
  writeFileSync(stamp, sources);
}

await buildServer();
if (!process.argv.includes('--server-only')) buildWebApp();
