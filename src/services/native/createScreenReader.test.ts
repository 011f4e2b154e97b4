import {AccessibilityInfo} from 'react-native';
import {createScreenReader} from './createScreenReader';

it('reports that a screen reader is running', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  expect(await createScreenReader().isEnabled()).toBe(true);
});

it('announces a message', () => {
  createScreenReader().announce('Hold still');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Hold still',
  );
});

it('moves the cursor to a view', () => {
  const view = {};

  createScreenReader().focus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    view,
    'focus',
  );
});
