import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { canInstallDebianPackages, installDebianPackage } from './debian.ts';
import { run } from './run.ts';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else a Chromium on the PATH, else Playwright's own if it is there. */
export function findBrowser() {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }));
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(
    (path): path is string => Boolean(path && existsSync(path)),
  );
}

if (import.meta.main && !findBrowser()) {
  if (canInstallDebianPackages()) installDebianPackage('chromium');
  else run('playwright', ['install', 'chromium']);
}
