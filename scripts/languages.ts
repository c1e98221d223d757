import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { root } from './run.ts';

const textsFolder = join(root, 'packages/texts/src');
const notice = '// Written by `npm run build` from the language files in packages/texts/src.';

async function findTranslations() {
  const files = globSync('[a-z][a-z].ts', { cwd: textsFolder, exclude: ['en.ts'] }).sort();
  return Promise.all(
    files.map(async (file) => {
      const { name } = (await import(pathToFileURL(join(textsFolder, file)).href)) as {
        name: string;
      };
      return { code: basename(file, '.ts'), name };
    }),
  );
}

/** Metro, Vite, Jest and esbuild share no way to import a folder, so its lists are written out. */
export async function languageLists() {
  const translations = await findTranslations();
  const languages = [{ code: 'en', name: 'English' }, ...translations];
  const lists = {
    'packages/contracts/src/locales.ts': `${notice}
      export const locales = ${JSON.stringify(languages.map(({ code }) => code))} as const;`,
    'packages/texts/src/languages.ts': `${notice}
      export const languageNames = { ${languages.map(({ code, name }) => `${code}: ${JSON.stringify(name)}`).join()} };

      export const translations = { ${translations.map(({ code }) => `${code}: () => import('./${code}.ts')`).join()} };`,
  };
  return Promise.all(
    Object.entries(lists).map(async ([path, source]) => {
      const filepath = join(root, path);
      const wanted = await format(source, { ...(await resolveConfig(filepath)), filepath });
      return { filepath, wanted, isStale: readFileSync(filepath, 'utf8') !== wanted };
    }),
  );
}

export async function writeLanguageLists() {
  for (const { filepath, wanted, isStale } of await languageLists()) {
    if (isStale) writeFileSync(filepath, wanted);
  }
}
