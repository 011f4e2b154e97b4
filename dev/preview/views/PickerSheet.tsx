import type {ReactElement, ReactNode} from 'react';
import {createPortal} from 'react-dom';

interface PickerSheetProps {
  label: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
  children: ReactNode;
}

/** The system sheet that both pickers are presented in, above the app's own modals. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  return createPortal(
    <div className="preview-ui picker">
      <div className="picker-backdrop" onClick={props.onCancel} />
      <div className="picker-sheet" role="dialog" aria-label={props.label}>
        <header className="system-header">
          <button onClick={props.onCancel}>{props.cancelLabel}</button>
          <button onClick={props.onConfirm}>{props.confirmLabel}</button>
        </header>
        {props.children}
      </div>
    </div>,
    document.body,
  );
}
