import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import RootLayout from '../../src/app/_layout';
import { EntryTimeField } from '../../src/components/form/EntryTimeField';
import { TextField } from '../../src/components/form/TextField';
import { WeightField } from '../../src/components/form/WeightField';
import { AppProviders } from '../../src/components/shell/AppProviders';
import { FormScreen } from '../../src/components/ui/FormScreen';
import { catchSchema, FISH_WEIGHT_RANGE_KG } from '../../src/domain/catches/catch';
import { useEntryForm } from '../../src/hooks/useEntryForm';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { getLondonTimestamp } from '../fakes/getLondonTimestamp';
import { createTestServices, TEST_NOW } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addSession } from '../support/factories';
import { advanceTimers, enterText, pickDateTime, pressButton } from '../support/interactions';

function renderForm({ initialValues = {}, settings = {}, sessionValues = {}, clock = {} } = {}) {
  const services = createTestServices();
  Object.assign(services.clock, clock);
  const session = addSession(services.database, sessionValues);
  saveSettings(services.database, settings);
  const onSave = jest.fn();

  function FormRoute() {
    const form = useEntryForm(session, {
      schema: catchSchema,
      initialValues: { species: 'mirror', ...initialValues },
      onSave,
    });
    return (
      <FormScreen form={form} title="Form">
        <WeightField
          control={form.control}
          name="weightKg"
          label="Weight"
          range={FISH_WEIGHT_RANGE_KG}
        />
        <TextField control={form.control} name="bait" label="Bait" suggestions={['Tiger nut']} />
        <EntryTimeField control={form.control} name="at" session={session} />
      </FormScreen>
    );
  }

  renderRouter(
    { _layout: RootLayout, index: () => null, form: FormRoute },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  act(() => router.navigate('/form'));
  return onSave;
}

async function saveForm(onSave) {
  await pressButton('Save');
  return onSave.mock.lastCall?.[0];
}

describe('NumberField', () => {
  it.each(['12,5', '12.5', ' 12.50 '])('saves "%s" as 12.5', async (text) => {
    const onSave = renderForm();
    await enterText('Weight', text);
    expect(await saveForm(onSave)).toMatchObject({ weightKg: 12.5 });
  });

  it('rejects text that is not one number', async () => {
    const onSave = renderForm();
    await enterText('Weight', '12,5,1');
    expect(await saveForm(onSave)).toBeUndefined();
    expect(screen.getByText('Enter one number')).toBeOnTheScreen();
  });

  it('shows an out-of-range value clamped, with a hint', async () => {
    renderForm();
    await enterText('Weight', '125');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('60');
    expect(screen.getByText('125 kg is over the maximum of 60 kg')).toBeOnTheScreen();
  });

  it('saves a clamped value only after confirmation', async () => {
    const onSave = renderForm();
    await enterText('Weight', '125');
    expect(await saveForm(onSave)).toBeUndefined();
    await pressButton('Use 60 kg');
    expect(await saveForm(onSave)).toMatchObject({ weightKg: 60 });
  });

  it('converts pounds and ounces to kilograms', async () => {
    const onSave = renderForm({ settings: { weightUnit: 'lb_oz' } });
    await enterText('Weight, lb', '27');
    await enterText('Weight, oz', '9');
    expect((await saveForm(onSave)).weightKg).toBeCloseTo(12.5022, 4);
  });

  it.each(['kg', 'lb', 'lb_oz'])('keeps an untouched value unrounded in %s', async (weightUnit) => {
    const onSave = renderForm({
      initialValues: { weightKg: 12.3456789 },
      settings: { weightUnit },
    });
    expect(await saveForm(onSave)).toMatchObject({ weightKg: 12.3456789 });
  });
});

describe('TextField', () => {
  it.each([
    [' Boilie ', 'Boilie'],
    ['  ', null],
  ])('saves %j as %j', async (text, expectedBait) => {
    const onSave = renderForm();
    await enterText('Bait', text);
    expect(await saveForm(onSave)).toMatchObject({ bait: expectedBait });
  });

  it('takes the value of a pressed suggestion', async () => {
    const onSave = renderForm();
    await pressButton('Tiger nut');
    expect(await saveForm(onSave)).toMatchObject({ bait: 'Tiger nut' });
  });
});

describe('useEntryForm', () => {
  const endedSession = { startAt: '2027-05-01T06:00:30+01:00', endAt: '2027-05-01T18:00:00+01:00' };

  it('defaults at to the current time in an active session', async () => {
    expect(await saveForm(renderForm())).toMatchObject({ at: TEST_NOW });
  });

  it('requires a time in an ended session, and names the range', async () => {
    expect(await saveForm(renderForm({ sessionValues: endedSession }))).toBeUndefined();
    expect(screen.getByText('Choose a time between 1 May 06:00 and 1 May 18:00')).toBeOnTheScreen();
  });

  it('rejects a future time', async () => {
    const onSave = renderForm();
    await pickDateTime('Time', '2027-06-01T15:01');
    expect(await saveForm(onSave)).toBeUndefined();
  });

  it('uses the UTC offset of an ended session', async () => {
    const onSave = renderForm({ sessionValues: endedSession });
    await pickDateTime('Time', '2027-05-01T09:15');
    expect(await saveForm(onSave)).toMatchObject({ at: '2027-05-01T09:15:00+01:00' });
  });

  it('uses the later UTC offset after a clock change within the session', async () => {
    const sessionValues = { startAt: '2027-10-30T18:00:00+01:00', endAt: '2027-10-31T10:00:00Z' };
    const onSave = renderForm({ sessionValues, clock: { getTimestamp: getLondonTimestamp } });
    await pickDateTime('Time', '2027-10-31T09:30');
    expect(await saveForm(onSave)).toMatchObject({ at: '2027-10-31T09:30:00Z' });
  });

  it('accepts the minute in which the session started', async () => {
    const onSave = renderForm({ sessionValues: endedSession });
    await pickDateTime('Time', '2027-05-01T06:00');
    expect(await saveForm(onSave)).toMatchObject({ at: endedSession.startAt });
  });
});

describe('useDiaryForm', () => {
  it('saves once when Save is pressed twice', async () => {
    const onSave = renderForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTimers(0);
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it('shows "Saving…" before onSave runs', async () => {
    const onSave = renderForm();
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    });
    expect(screen.getByRole('button', { name: 'Saving…' })).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('saves on a retry after a failed save', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    renderForm().mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButton('Save');
    await pressButton('Save');
    expect(screen).toHavePathname('/');
  });

  it('closes a changed form after saving', async () => {
    renderForm();
    await enterText('Bait', 'Corn');
    await pressButton('Save');
    expect(screen).toHavePathname('/');
  });

  it('keeps the values and shows the error when the save fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    renderForm().mockRejectedValue(new Error('database or disk is full'));
    await enterText('Bait', 'Corn');
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bait')).toHaveDisplayValue('Corn');
  });

  it('leaves a changed form only after confirmation', async () => {
    renderForm();
    await enterText('Bait', 'Corn');
    await pressButton('Back');
    expect(screen).toHavePathname('/form');
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
  });

  it('leaves an unchanged form without confirmation', async () => {
    renderForm();
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });
});
