// Usage: npm run screenshots [filter]
// Runs each tour whose name contains the filter, and writes build/screenshots/<variant>/<tour>-<state>.png.

import {rmSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import type {Browser} from 'playwright-core';
import {launchBrowser} from '../browser/launchBrowser';
import {openPhone} from '../browser/openPhone';
import {ACCOUNT_TOURS} from './accountTours';
import {captureScreen} from './captureScreen';
import {NIGHT_TOURS} from './nightTours';
import {SETUP_TOURS} from './setupTours';
import type {Tour} from './tour';

const OUTPUT_DIRECTORY = 'build/screenshots';
const TOURS = [...SETUP_TOURS, ...NIGHT_TOURS, ...ACCOUNT_TOURS];
const VARIANTS = [
  {name: '390x844', size: '390x844', textScale: 1, deviceScaleFactor: 2},
  {name: '320x568', size: '320x568', textScale: 1, deviceScaleFactor: 1},
  {
    name: '320x568-text-200',
    size: '320x568',
    textScale: 2,
    deviceScaleFactor: 1,
  },
] as const;

interface Job {
  tour: Tour;
  variant: (typeof VARIANTS)[number];
}

/** Returns the failed step, if any, and the page's errors. */
async function runJob(
  browser: Browser,
  previewUrl: string,
  {tour, variant}: Job,
): Promise<string[]> {
  const {name, run, ...options} = tour;
  const {size, textScale, deviceScaleFactor} = variant;
  const phone = await openPhone(
    browser,
    previewUrl,
    {...options, size, textScale},
    deviceScaleFactor,
  );
  try {
    await run({
      ...phone,
      capture: stateName =>
        captureScreen(
          phone.page,
          join(OUTPUT_DIRECTORY, variant.name, `${name}-${stateName}`),
        ),
    });
    return phone.errors;
  } catch (error) {
    return [String(error), ...phone.errors];
  } finally {
    await phone.close();
  }
}

async function captureTours(filter: string): Promise<void> {
  const jobs = TOURS.filter(tour => tour.name.includes(filter)).flatMap(tour =>
    VARIANTS.map(variant => ({tour, variant})),
  );
  if (jobs.length === 0) {
    const names = [...new Set(TOURS.map(tour => tour.name))].join(', ');
    throw new Error(
      `No tour name contains "${filter}". The names are ${names}.`,
    );
  }
  if (filter === '') {
    rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  }
  // A static import would make tsx compile Vite, which breaks the helpers that Vite copies into the build.
  const {servePreview} = await import('../browser/servePreview.mjs');
  const server = await servePreview();
  const browser = await launchBrowser();

  async function runWorker(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const errors = await runJob(browser, server.url, job);
      const status = errors.length > 0 ? 'FAIL' : 'ok';
      console.log(
        [`${status} ${job.variant.name}/${job.tour.name}`, ...errors].join(
          '\n',
        ),
      );
      if (errors.length > 0) {
        process.exitCode = 1;
      }
    }
  }

  try {
    await Promise.all(Array.from({length: availableParallelism()}, runWorker));
  } finally {
    await browser.close();
    await server.close();
  }
}

captureTours(process.argv[2] ?? '').catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
