// Usage: npm run screenshots [filter]
// Runs each flow whose name contains the filter, and writes build/screenshots/<variant>/<flow>-<state>.png.

import {rmSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import type {Browser} from 'playwright-core';
import {launchBrowser} from '../browser/launchBrowser';
import {openPhone} from '../browser/openPhone';
import {ACCOUNT_FLOWS} from './accountFlows';
import {captureScreen} from './captureScreen';
import {NIGHT_FLOWS} from './nightFlows';
import {SETUP_FLOWS} from './setupFlows';
import type {Flow} from './flow';

const OUTPUT_DIRECTORY = 'build/screenshots';
const FLOWS = [...SETUP_FLOWS, ...NIGHT_FLOWS, ...ACCOUNT_FLOWS];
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
  flow: Flow;
  variant: (typeof VARIANTS)[number];
}

/** Returns the failed step, if any, and the page's errors. */
async function runJob(
  browser: Browser,
  previewUrl: string,
  {flow, variant}: Job,
): Promise<string[]> {
  const {name, run, ...options} = flow;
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

async function captureFlows(filter: string): Promise<void> {
  const jobs = FLOWS.filter(flow => flow.name.includes(filter)).flatMap(flow =>
    VARIANTS.map(variant => ({flow, variant})),
  );
  if (jobs.length === 0) {
    const names = [...new Set(FLOWS.map(flow => flow.name))].join(', ');
    throw new Error(
      `No flow name contains "${filter}". The names are ${names}.`,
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
        [`${status} ${job.variant.name}/${job.flow.name}`, ...errors].join(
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

captureFlows(process.argv[2] ?? '').catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
