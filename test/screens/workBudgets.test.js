import { screen } from '@testing-library/react-native';
import {
  createHistoryData,
  TEN_YEARS_IN_DAYS,
} from '../../dev/scenarios/createHistoryData';
import { createScenarioStorage } from '../../dev/scenarios/createScenarioStorage';
import { createSeededStorage } from '../../dev/scenarios/createSeededStorage';
import { createRuntime } from '../../src/createRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { advanceTime, renderRuntime } from '../support/app';
import { setNow } from '../support/clock';
import {
  enterText,
  listControlNames,
  openTab,
  pressButton,
  pressCheckbox,
} from '../support/interactions';

const MAX_BYTES_READ_AT_LAUNCH = 1_000_000;
const MAX_BYTES_WRITTEN_PER_TAP = 150_000;

async function launchWithStorage(storage) {
  const runtime = createRuntime(createFakeServices({ storage }));
  await renderRuntime(runtime);
  await advanceTime(1000);
  return runtime;
}

describe('with ten years of records, on the last day of a month', () => {
  let tenYearValues;

  function createTenYearStorage() {
    setNow('2027-01-31T09:41');
    tenYearValues ??= createSeededStorage(
      createHistoryData(Date.now(), {
        dayCount: TEN_YEARS_IN_DAYS,
        openTaskCount: 300,
      }),
    ).dumpValues();
    return createFakeStorage(tenYearValues);
  }

  test('start-up reads at most 1 MB', async () => {
    const storage = createTenYearStorage();
    const getSpy = jest.spyOn(storage, 'get');

    await launchWithStorage(storage);

    const readText = getSpy.mock.results.map(({ value }) => value).join('');
    expect(Buffer.byteLength(readText)).toBeLessThanOrEqual(
      MAX_BYTES_READ_AT_LAUNCH,
    );
  });

  test.each([
    ['habit', () => pressCheckbox('Habit 1')],
    ['dose', () => pressButton(listControlNames('button', /^Log /)[0])],
    ['mood', () => pressButton('Good')],
    ['task', () => pressCheckbox(listControlNames('checkbox')[0])],
    [
      'routine step',
      async () => {
        await pressButton(/^Routine 1/);
        await pressCheckbox('Step 1');
      },
    ],
    [
      'capture',
      async () => {
        await pressButton('Quick Capture');
        await enterText('Your thought', 'call dentist');
        await pressButton('Save');
      },
    ],
  ])(
    'a %s tap and its notification sync write at most 150 KB',
    async (_, runTap) => {
      const storage = createTenYearStorage();
      await launchWithStorage(storage);
      const setSpy = jest.spyOn(storage, 'set');

      await runTap();
      await advanceTime(1000);

      const writtenText = setSpy.mock.calls.map(([, text]) => text).join('');
      expect(writtenText).not.toBe('');
      expect(Buffer.byteLength(writtenText)).toBeLessThanOrEqual(
        MAX_BYTES_WRITTEN_PER_TAP,
      );
    },
  );
});

describe('rendering', () => {
  /** Returns the texts rendered during `runAction`. A render gives an element new props. */
  async function listRenderedTexts(runAction) {
    const listTextProps = () =>
      screen.getAllByText(/./).map(({ props }) => props);
    const previousProps = new Set(listTextProps());
    await runAction();
    return listTextProps()
      .filter(props => !previousProps.has(props))
      .map(props => props.children);
  }

  test('a habit check renders only its row', async () => {
    await launchWithStorage(createScenarioStorage('sample'));

    const texts = await listRenderedTexts(() => pressCheckbox('Walk outside'));

    expect(texts).toEqual([
      'Walk outside',
      expect.stringMatching(/kind streak$/),
    ]);
  });

  test('a timer tick renders only the clock', async () => {
    await launchWithStorage(createScenarioStorage('sample'));
    await pressButton('Focus on Call the dentist');
    await advanceTime(100);

    expect(await listRenderedTexts(() => advanceTime(1000))).toEqual(['24:59']);
  });

  test('a hidden Insights tab does not recompute', async () => {
    const { stores } = await launchWithStorage(createScenarioStorage('sample'));
    await openTab('Insights');
    await openTab('Today');
    const sleepReadSpy = jest.spyOn(stores.sleepLogs, 'getPartition');

    await pressButton('Good');

    expect(sleepReadSpy).not.toHaveBeenCalled();
  });
});
