// Jest renders the iOS variant of each component.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../support/app';
import { pressButton } from '../support/interactions';

test('a field error is announced', async () => {
  await renderApp();
  await pressButton('Quick Capture');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Write something to save it.',
  );
});

test('the iOS tab bar has the role that maps to a VoiceOver trait', async () => {
  await renderApp();

  expect(
    screen.UNSAFE_queryByProps({ accessibilityRole: 'tabbar' }),
  ).not.toBeNull();
});

test('the iOS caret has the accent colour', async () => {
  await renderApp();

  await pressButton('Quick Capture');

  expect(screen.getByLabelText('Your thought')).toHaveProp(
    'selectionColor',
    '#2F6F3F',
  );
});

test('text inside a shape of fixed size does not scale', async () => {
  await renderApp();

  expect(screen.getByText('Insights')).toHaveProp('allowFontScaling', false);
});
