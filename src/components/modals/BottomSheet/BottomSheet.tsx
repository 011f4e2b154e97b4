import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * iOS cannot present a modal while a sibling is still being dismissed. To go from one sheet
 * to another, change the content of one `BottomSheet` or nest the second in the first.
 */
export function BottomSheet({
  isOpen,
  ...panelProps
}: BottomSheetProps): ReactElement {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
