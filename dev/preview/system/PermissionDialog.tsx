import type {ReactElement} from 'react';
import {PERMISSION_LABELS} from '../permissionLabels';
import type {PermissionPrompt} from '../phone/createSystemShell';

export function PermissionDialog({
  prompt,
}: {
  prompt: PermissionPrompt;
}): ReactElement {
  return (
    <div className="prompt-backdrop">
      <div className="prompt" role="alertdialog" aria-label="Permission prompt">
        <h2>Allow “Bedward” to use {PERMISSION_LABELS[prompt.kind]}?</h2>
        <p>You can change this later in Settings.</p>
        <div className="prompt-actions">
          <button onClick={() => prompt.answer('denied')}>Don’t Allow</button>
          <button onClick={() => prompt.answer('granted')}>Allow</button>
        </div>
      </div>
    </div>
  );
}
