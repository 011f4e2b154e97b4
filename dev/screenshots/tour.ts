import type {PhoneDriver} from '../browser/openPhone';
import type {PreviewOptions} from '../preview/options';

export interface TourContext extends PhoneDriver {
  /** Saves the screen as `<tour name>-<stateName>`. */
  capture(stateName: string): Promise<void>;
}

/** A path through the app, from one scenario, that captures the states it passes. */
export interface Tour extends Pick<
  Partial<PreviewOptions>,
  'scenario' | 'platform'
> {
  name: string;
  run(context: TourContext): Promise<void>;
}
