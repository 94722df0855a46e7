import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { saveSettings } from '../../src/services/database/settingsRepository';
import { createNumberArbitrary } from '../support/createNumberArbitrary';
import { createTestServices } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addHotspot, addReading, addSwim } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { pressStepper } from '../support/steppers';

const SWIM_FORM_URL = '/swims/swim-1/edit';
const READING_FORM_URL = '/readings/reading-0';
const READING_LIST_URL = '/swims/swim-1/readings';

function renderSwim(url, { swim = {}, readings = [{}], hotspots = [], settings = {} } = {}) {
  const services = createTestServices();
  const { database } = services;
  const swimId = addSwim(database, { id: 'swim-1', ...swim }).id;
  readings.forEach((values, index) =>
    addReading(database, { id: `reading-${index}`, swimId, ...values }),
  );
  hotspots.forEach((values) => addHotspot(database, { swimId, ...values }));
  saveSettings(database, settings);
  renderApp(services, url);
  return database;
}

describe('changing the wrap length from 3.6 m to 3 m', () => {
  async function submitWrapLength(options) {
    const database = renderSwim(SWIM_FORM_URL, options);
    await enterText('Wrap length', '3,0');
    await pressButton('Save');
    return database;
  }

  it('saves without a prompt in a swim that has no positions', async () => {
    const database = await submitWrapLength({ readings: [] });
    expect(listRows(database, 'swims')).toMatchObject([{ wrapLengthM: 3 }]);
  });

  it('shows the effect of both choices', async () => {
    await submitWrapLength();
    expect(screen.getByText(/10 wraps is 30.0 m, not 36.0 m/)).toBeOnTheScreen();
    expect(screen.getByText(/36.0 m is 12 wraps, not 10/)).toBeOnTheScreen();
  });

  it('saves nothing when the prompt is closed', async () => {
    const database = await submitWrapLength();
    await pressButton('Close');
    expect(listRows(database, 'swims')).toMatchObject([{ wrapLengthM: 3.6 }]);
  });

  it.each([
    ['The old length was wrong', 10],
    ['These are new sticks', 12],
  ])('stores 10 wraps after "%s" as %d', async (choice, expectedWraps) => {
    const database = await submitWrapLength();
    await pressButton(choice);
    expect(listRows(database, 'swims')).toMatchObject([{ wrapLengthM: 3 }]);
    expect(listRows(database, 'readings')).toMatchObject([{ wraps: expectedWraps }]);
  });

  it('recalculates hotspots and their clip distances for new sticks', async () => {
    const hotspots = [{ wraps: 15, rodClipWraps: 15.25, spodClipWraps: 14.5 }];
    const database = await submitWrapLength({ readings: [], hotspots });
    await pressButton('These are new sticks');
    expect(listRows(database, 'hotspots')).toMatchObject([
      { wraps: 18, rodClipWraps: 18.3, spodClipWraps: 17.4 },
    ]);
  });

  it('refuses new sticks when a wrap count would leave the range', async () => {
    await submitWrapLength({ readings: [{ wraps: 55 }] });
    expect(screen.getByText(/A reading would be at 66 wraps/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'These are new sticks' })).toBeNull();
  });

  it('keeps the form open when the recalculation cannot be saved', async () => {
    fillDisk(await submitWrapLength());
    await pressButton('These are new sticks');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps the distances without a prompt in a swim measured in length', async () => {
    const database = await submitWrapLength({ swim: { distanceMode: 'length' } });
    expect(listRows(database, 'readings')).toMatchObject([{ wraps: 12 }]);
  });

  it('refuses an out-of-range result in a swim measured in length', async () => {
    const database = await submitWrapLength({
      swim: { distanceMode: 'length' },
      readings: [{ wraps: 55 }],
    });
    expect(screen.getByText(/A reading would be at 66 wraps/)).toBeOnTheScreen();
    expect(listRows(database, 'swims')).toMatchObject([{ wrapLengthM: 3.6 }]);
  });
});

describe('Reading edit', () => {
  it('shows 10 wraps of 3.6 m as 36.0 m (acceptance check 4)', async () => {
    renderSwim(READING_LIST_URL);
    await pressButton('0° ahead · 10 wraps · 2.4 m · gravel');
    expect(screen.getByLabelText('36.0 m from the swim')).toHaveTextContent(/^36\.0 m/);
  });

  it('saves every field', async () => {
    const database = renderSwim(READING_FORM_URL);
    await pressStepper('Direction', -1);
    await pressStepper('Distance', 1);
    await pressStepper('Depth', 1);
    await selectOption('Weed');
    await enterText('Note', 'Locked up');
    await pressButton('Save');
    expect(listRows(database, 'readings')).toMatchObject([
      { angleDeg: -5, wraps: 10.5, depthM: 2.5, bottom: 'weed', note: 'Locked up' },
    ]);
  });

  it('clears sinkDurationSeconds when the count-down field is emptied', async () => {
    const database = renderSwim(READING_FORM_URL, { readings: [{ sinkDurationSeconds: 2 }] });
    await enterText('Count-down', '');
    await pressButton('Save');
    expect(listRows(database, 'readings')).toMatchObject([{ sinkDurationSeconds: null }]);
  });

  it('removes a deleted reading from the list', async () => {
    renderSwim(READING_LIST_URL);
    await pressButton(/10 wraps/);
    await pressButton('Delete reading');
    await pressButton('Delete');
    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it('opens the Hotspot form at the position of the reading', async () => {
    renderSwim(READING_FORM_URL, { readings: [{ angleDeg: -15, wraps: 12.5 }] });
    await pressButton('Mark as hotspot');
    expect(screen).toHavePathnameWithParams('/hotspots/new?swimId=swim-1&angleDeg=-15&wraps=12.5');
  });
});

describe('reading list', () => {
  it('orders readings from left to right, then from near to far', () => {
    const readings = [
      { angleDeg: 5, wraps: 12 },
      { angleDeg: -10, wraps: 20 },
      { angleDeg: 5, wraps: 9 },
    ];
    renderSwim(READING_LIST_URL, { readings });
    const texts = screen.getAllByText(/°|wraps/).map(({ props }) => props.children);
    expect(texts).toEqual(['10° left', '20 wraps', '5° right', '9 wraps', '12 wraps']);
  });
});

describe('stored values', () => {
  const swimArbitrary = fc.record({
    wrapLengthM: createNumberArbitrary(1, 10),
    distanceMode: fc.constantFrom('wraps', 'length'),
  });
  const readingArbitrary = fc.record({
    angleDeg: createNumberArbitrary(-90, 90),
    wraps: createNumberArbitrary(0.5, 60),
    depthM: createNumberArbitrary(0.1, 30),
    sinkDurationSeconds: fc.option(createNumberArbitrary(0.1, 300)),
  });

  it.each([SWIM_FORM_URL, READING_FORM_URL])('are unchanged by saving %s in each unit', (url) =>
    fc.assert(
      fc.asyncProperty(swimArbitrary, readingArbitrary, async (swim, reading) => {
        const services = createTestServices();
        const { database } = services;
        addSwim(database, { id: 'swim-1', ...swim });
        addReading(database, { id: 'reading-0', swimId: 'swim-1', ...reading });
        const readRows = () => [listRows(database, 'swims'), listRows(database, 'readings')];
        const expectedRows = readRows();

        for (const lengthUnit of ['ft', 'm']) {
          saveSettings(database, { lengthUnit });
          const app = renderApp(services, url);
          await pressButton('Save');
          expect(app).toHavePathname('/');
          expect(readRows()).toEqual(expectedRows);
          app.unmount();
        }
      }),
      { seed: 2027, numRuns: 12 },
    ),
  );

  it('keep a wrap length of 3.6 m when its displayed 11.81 ft is retyped', async () => {
    const database = renderSwim(SWIM_FORM_URL, { settings: { lengthUnit: 'ft' } });
    await enterText('Name', 'Peg 5');
    await enterText('Wrap length', '11.81');
    await pressButton('Save');
    expect(listRows(database, 'swims')).toMatchObject([{ name: 'Peg 5', wrapLengthM: 3.6 }]);
  });
});
