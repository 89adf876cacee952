import { screen } from '@testing-library/react-native';
import { createFakeAuthenticator } from '../fakes/createFakeAuthenticator';
import {
  advanceTime,
  renderApp,
  renderRuntime,
  resumeAppAt,
  setAppState,
} from '../support/app';
import { createFixtureRuntime } from '../support/backups';
import { buildTask } from '../support/builders';
import {
  enterText,
  listControlNames,
  openTab,
  pressButton,
} from '../support/interactions';
import { startExport } from '../support/settingsInteractions';

function renderWithLock(authenticatorOptions) {
  return renderApp({
    settings: { appLock: true },
    tasks: [buildTask({ title: 'Call the dentist' })],
    services: { authenticator: createFakeAuthenticator(authenticatorOptions) },
  });
}

/** Returns a `promise` for an open system dialog, and `closeDialog(result)`, which resolves it. */
function createOpenDialog() {
  let resolveDialog;
  const promise = new Promise(resolve => {
    resolveDialog = resolve;
  });
  function closeDialog(result) {
    resolveDialog(result);
    return advanceTime(0);
  }
  return { promise, closeDialog };
}

describe('launch', () => {
  test('a successful prompt shows Today', async () => {
    const { services } = await renderWithLock();

    expect(services.authenticator.getPromptTitles()).toEqual(['Unlock Amble']);
    expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
  });

  test.each(['cancelled', 'lockout', 'failed'])(
    'result %s exposes only the lock screen',
    async result => {
      await renderWithLock({ result });

      expect(screen.queryByText('Call the dentist')).toBeNull();
      expect(listControlNames('button')).toEqual(['Unlock']);
    },
  );

  test('a lockout says what to do', async () => {
    await renderWithLock({ result: 'lockout' });

    expect(
      screen.getByText(/Unlock the phone with its passcode/),
    ).toBeOnTheScreen();
  });

  test('Unlock prompts again after a cancel', async () => {
    const { services } = await renderWithLock({ result: 'cancelled' });
    services.authenticator.setResult('success');

    await pressButton('Unlock');

    expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
  });

  test('unreadable settings require authentication', async () => {
    const runtime = createFixtureRuntime({ 'g1/settings': '{' });
    runtime.services.authenticator.setResult('cancelled');

    await renderRuntime(runtime);

    expect(screen.getByText('Amble is locked')).toBeOnTheScreen();
  });
});

describe('a removed passcode', () => {
  test('unlocks the app and turns the lock off', async () => {
    const { stores } = await renderWithLock({
      availability: 'noDeviceSecurity',
    });

    expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
    expect(stores.settings.getValue('appLock')).toBe(false);
  });

  test('unlocks the app when the storage refuses writes', async () => {
    const { services } = await renderWithLock({ result: 'cancelled' });
    services.authenticator.setAvailability('noDeviceSecurity');
    services.storage.failWrites();

    await resumeAppAt('2027-03-02T10:05');

    expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
  });
});

describe('leaving the app', () => {
  test('does not prompt while the lock is off', async () => {
    const { services } = await renderApp();

    await resumeAppAt('2027-03-02T10:05');

    expect(services.authenticator.getPromptTitles()).toEqual([]);
  });

  test('hides the content from the app switcher', async () => {
    await renderWithLock();

    await setAppState('inactive');

    expect(screen.queryByText('Call the dentist')).toBeNull();
  });

  test('hides an open sheet', async () => {
    const { services } = await renderWithLock();
    await pressButton('Quick Capture');
    services.authenticator.setResult('cancelled');

    await resumeAppAt('2027-03-02T10:05');

    expect(listControlNames('button')).toEqual(['Unlock']);
  });

  test('keeps a half-filled form', async () => {
    await renderWithLock();
    await pressButton(/^Call the dentist/);
    await enterText('Title', 'Call the dentist about');

    await resumeAppAt('2027-03-02T10:05');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Call the dentist about',
    );
  });

  test('keeps a running timer', async () => {
    await renderWithLock();
    await openTab('Focus');
    await pressButton('Start');

    await resumeAppAt('2027-03-02T10:05');

    expect(screen.getByText('20:00')).toBeOnTheScreen();
  });
});

describe.each(['inactive', 'background'])(
  'a prompt that sets AppState to %s',
  appState => {
    test.each([
      ['success', 'Call the dentist'],
      ['cancelled', 'Amble is locked'],
    ])(
      'is not repeated when result %s precedes the foreground',
      async (result, expectedText) => {
        const { promise, closeDialog } = createOpenDialog();
        const { services } = await renderWithLock({ result: promise });

        await setAppState(appState);
        await closeDialog(result);
        await setAppState('active');

        expect(services.authenticator.getPromptTitles()).toHaveLength(1);
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
      },
    );

    test('is not repeated when the foreground precedes its result', async () => {
      const { promise, closeDialog } = createOpenDialog();
      const { services } = await renderWithLock({ result: promise });

      await setAppState(appState);
      await setAppState('active');
      await closeDialog('success');

      expect(services.authenticator.getPromptTitles()).toHaveLength(1);
      expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
    });
  },
);

test.each([
  ['2027-03-02T10:00:59', false],
  ['2027-03-02T10:01:00', true],
])(
  'isLocked on returning at %s from a share sheet opened at 10:00 is %s',
  async (resumeTime, expected) => {
    const { services, stores } = await renderWithLock();
    jest
      .spyOn(services.fileSystem, 'shareJson')
      .mockReturnValue(createOpenDialog().promise);
    await startExport();
    services.authenticator.setResult('cancelled');

    await resumeAppAt(resumeTime);

    expect(stores.lock.getValue('isLocked')).toBe(expected);
  },
);
