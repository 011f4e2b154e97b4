import type {Simulator} from './createSimulator';

declare global {
  interface Window {
    /** Set by phone.html once the app is launched. Browser tests control the phone through it. */
    simulator: Simulator;
  }

  interface WindowEventMap {
    /** Sent by phone.html to the page that frames it. */
    simulatorready: CustomEvent<Simulator>;
  }
}
