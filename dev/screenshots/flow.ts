import type {PhoneDriver} from '../browser/openPhone';
import type {PreviewOptions} from '../preview/options';

export interface FlowContext extends PhoneDriver {
  /** Saves the screen as `<flow name>-<stateName>`. */
  capture(stateName: string): Promise<void>;
}

/** A path through the app, from one scenario, that captures the states it passes. */
export interface Flow extends Pick<
  Partial<PreviewOptions>,
  'scenario' | 'platform'
> {
  name: string;
  run(context: FlowContext): Promise<void>;
}
