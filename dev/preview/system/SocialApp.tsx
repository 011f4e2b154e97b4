import Moon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import type {Simulator} from '../phone/createSimulator';

const POST_HUES = [330, 190, 35];

/** Stands for every selected app: it shows the shield whenever Screen Time would. */
export function SocialApp({simulator}: {simulator: Simulator}): ReactElement {
  const shieldTitle = simulator.phone.appLocker.getShieldTitle();
  const close = (): void => simulator.shell.showScreen('home');

  if (shieldTitle !== null) {
    return (
      <section className="system-screen shield" aria-label="Shield">
        <Moon size={64} color="var(--accent)" fill="var(--accent)" />
        <div>
          <h1>{shieldTitle}</h1>
          <p>It can wait. Time to rest.</p>
        </div>
        <button onClick={close}>Good night</button>
      </section>
    );
  }
  return (
    <section className="system-screen feed" aria-label="Social feed">
      <header className="system-header">
        <h1>Social</h1>
        <button onClick={close}>Close</button>
      </header>
      {POST_HUES.map(hue => (
        <article key={hue} style={{color: `hsl(${hue} 70% 58%)`}}>
          <div className="post-author" />
          <div className="post-image" />
        </article>
      ))}
    </section>
  );
}
