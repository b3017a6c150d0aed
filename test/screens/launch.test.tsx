import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/services/database/database';
import { pressButton } from '@/test/app/actions';
import { failStatements } from '@/test/app/database-faults';
import { getButton, getFeedbackSwitch, getHeading, getTab } from '@/test/app/elements';
import { launchApp, relaunchApp, renderApp } from '@/test/app/launch';
import { createFakeServices, type FakeServices } from '@/test/fakes';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

describe('First launch', () => {
  it('has feedback off', async () => {
    await renderApp(services);

    expect(getFeedbackSwitch()).not.toBeChecked();
  });

  it('is shown again until the learner gets started', async () => {
    await renderApp(services);

    await relaunchApp(services);

    expect(getButton('Get started')).toBeOnTheScreen();
  });

  it('is not shown again afterwards', async () => {
    await renderApp(services);
    await pressButton('Get started');

    await relaunchApp(services);

    expect(getTab('Scenarios')).toBeSelected();
  });
});

describe('Database error', () => {
  it('is shown when the file cannot open', async () => {
    failStatements(services);

    await renderApp(services);

    expect(getHeading("Couldn't open your history")).toBeOnTheScreen();
  });

  it('opens the app on the first Retry after the fault ends', async () => {
    const restoreStatements = failStatements(services);
    await renderApp(services);
    await pressButton('Retry');
    restoreStatements();

    await pressButton('Retry');

    expect(getButton('Get started')).toBeOnTheScreen();
  });

  it('asks for an update when a newer version wrote the file', async () => {
    const database = await openDatabase(services.databaseDriver);
    await database.withConnection((connection) =>
      connection.execAsync('PRAGMA user_version = 999'),
    );

    await renderApp(services);

    expect(screen.getByText(/saved by a newer version of Réplique/)).toBeOnTheScreen();
  });
});

describe('Error boundary', () => {
  beforeEach(async () => {
    await launchApp({ services });
    jest.spyOn(services.recognizer, 'getReadiness').mockImplementationOnce(() => {
      throw new Error('Simulated fault in a screen');
    });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await pressButton('Settings');
  });

  it('replaces a screen that throws', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Scenarios on Restart', async () => {
    await pressButton('Restart');

    expect(getTab('Scenarios')).toBeSelected();
  });
});
