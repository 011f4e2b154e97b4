import {type ReactElement, useEffect, useState} from 'react';
import {formatOptions, parseOptions, type PreviewOptions} from '../options';
import type {Simulator} from '../phone/createSimulator';
import {Panel} from './Panel';
import {PhoneFrame} from './PhoneFrame';

export function PreviewPage(): ReactElement {
  const [options, setOptions] = useState(() => parseOptions(location.search));
  const [loadCount, setLoadCount] = useState(0);
  const [simulator, setSimulator] = useState<Simulator | null>(null);

  useEffect(() => {
    const handleReady = (event: CustomEvent<Simulator>): void =>
      setSimulator(event.detail);
    window.addEventListener('simulatorready', handleReady);
    return () => window.removeEventListener('simulatorready', handleReady);
  }, []);

  /** Reloads the phone. It keeps its data unless `changes` names a scenario. */
  function changeOptions(changes: Partial<PreviewOptions>): void {
    if (changes.scenario) {
      simulator?.discardSession();
    }
    const nextOptions = {...options, ...changes};
    history.replaceState(null, '', formatOptions(nextOptions));
    setOptions(nextOptions);
    setLoadCount(loadCount + 1);
  }

  return (
    <main className="preview-ui page">
      <PhoneFrame key={loadCount} options={options} />
      <aside className="panel" aria-label="Controls">
        <header className="panel-header">
          <span className="logo bedward" />
          <div>
            <h1>Bedward</h1>
            <p>The real app on a simulated phone</p>
          </div>
        </header>
        {simulator && (
          <Panel
            simulator={simulator}
            options={options}
            onOptionsChange={changeOptions}
          />
        )}
      </aside>
    </main>
  );
}
