import {z} from 'zod/v3';
import {SCENARIOS, type ScenarioName} from '../scenarios/scenarios';

export const SCREEN_SIZES = {
  '320x568': {width: 320, height: 568},
  '390x844': {width: 390, height: 844},
  '430x932': {width: 430, height: 932},
} as const;

const optionsSchema = z.object({
  scenario: z
    .enum(Object.keys(SCENARIOS) as [ScenarioName])
    .default('fresh-install'),
  platform: z.enum(['ios', 'android']).default('ios'),
  size: z.enum(['320x568', '390x844', '430x932']).default('390x844'),
  textScale: z.coerce.number().min(1).max(2).default(1),
  /** The local date on which the scenario starts. The default is today. */
  date: z.string().date().optional(),
  /** A `paused` clock moves only when it is told to. */
  clock: z.enum(['running', 'paused']).default('running'),
  /** A scenario that starts signed in always uses `fake`. */
  backend: z.enum(['emulators', 'fake']).default('emulators'),
});

/** The query parameters of both pages: index.html (phone and panel) and phone.html (the screen alone). */
export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Throws when a parameter has an invalid value. */
export function parseOptions(query: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

export function formatOptions(options: Partial<PreviewOptions>): string {
  const entries = Object.entries(options).map(([name, value]) => [
    name,
    String(value),
  ]);
  return `?${new URLSearchParams(entries)}`;
}
