import type {ComponentType} from 'react';
import type {LockSelection, PostureSample} from '../../domain/types';

/** Fills its parent with the front camera. It emits samples, never frames. */
export interface FaceCameraProps {
  isActive: boolean;
  onSample: (sample: PostureSample) => void;
  /** Called when there is no front camera or the camera fails. */
  onUnavailable: () => void;
}

/** The system's modal picker. It is shown while mounted. */
export interface TimePickerProps {
  mode: 'time' | 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  languageTag: string;
  uses24HourClock: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The system's app and category picker. It is shown while mounted. */
export interface AppPickerProps {
  /** Receives null when nothing is selected. */
  onChange: (selection: LockSelection | null) => void;
  onClose: () => void;
}

export interface NativeViews {
  FaceCamera: ComponentType<FaceCameraProps>;
  TimePicker: ComponentType<TimePickerProps>;
  AppPicker: ComponentType<AppPickerProps>;
}
