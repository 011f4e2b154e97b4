import {createRoot} from 'react-dom/client';
import {parseOptions} from '../options';
import {applyTextScale} from './applyTextScale';

const options = parseOptions(location.search);
document.documentElement.dataset.platform = options.platform;
applyTextScale(options.textScale);

// Imported after applyTextScale, because the app's styles copy the font sizes.
const {createSimulator} = await import('./createSimulator');
const {SystemUi} = await import('../system/SystemUi');

const simulator = createSimulator(options, document.getElementById('app')!);
createRoot(document.getElementById('system')!).render(
  <SystemUi simulator={simulator} />,
);
simulator.openApp();

window.simulator = simulator;
window.parent.dispatchEvent(
  new CustomEvent('simulatorready', {detail: simulator}),
);
