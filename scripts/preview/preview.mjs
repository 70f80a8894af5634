import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import sirv from 'sirv';

import { launchChromium } from './chromium.mjs';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));
const ACTION_TIMEOUT_MS = 60_000;

/** Serves the preview export on loopback and starts Chromium. */
export async function startPreview() {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist. Run "npm run build:preview" first.`);
  }
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, ignores: false })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  const browser = await launchChromium();

  return {
    /** Opens a phone-sized page with empty storage. Console errors collect in `page.errors`. */
    async createPage({ width = 390, height = 844, ...contextOptions } = {}) {
      const viewport = { width, height };
      const page = await browser.newPage({ baseURL, viewport, locale: 'en-US', ...contextOptions });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      page.errors = [];
      page.on('pageerror', (error) => page.errors.push(error.message));
      page.on(
        'console',
        (message) => message.type() === 'error' && page.errors.push(message.text()),
      );
      return page;
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}

/** Adds the defined values of `query` to a path that may already have a query. */
export function createUrl(path, query) {
  const [pathname, search] = path.split('?');
  const parameters = new URLSearchParams(search);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, value);
  }
  return `${pathname}?${parameters}`;
}

/** Concatenates the default exports of the modules in `directoryUrl`, one for each feature. */
export async function importLists(directoryUrl) {
  const fileNames = (await readdir(directoryUrl)).sort();
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, directoryUrl))));
  return modules.flatMap((module) => module.default);
}
