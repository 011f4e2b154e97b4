import type {ComponentType} from 'react';
import type {AppPickerProps} from '../../../types';

/** Android has no system app picker. AppPicker.ios.tsx is the implementation. */
export const AppPicker: ComponentType<AppPickerProps> = () => null;
