import {screen} from '@testing-library/react-native';
import {createTestPhone} from '../createTestPhone';
import {installApp, renderApp} from '../renderApp';

function getPropsOfButtons() {
  return [
    'Settings',
    /^Tonight's wind-down/,
    /^This week/,
    'Start a test run',
  ].map(name => screen.getByRole('button', {name}).props);
}

it('counts down every minute', async () => {
  const app = await renderApp({now: '2027-01-11T21:14'});

  await app.advanceBy(60_000);

  expect(
    screen.getByLabelText('Bedtime in 1 hour 15 minutes'),
  ).toBeOnTheScreen();
});

it('commits once a minute while idle', async () => {
  const app = await renderApp({now: '2027-01-11T18:01'});
  const initialCount = app.commitCount;

  await app.advanceBy(10 * 60_000);

  expect(app.commitCount - initialCount).toBe(10);
});

it('renders nothing but the countdown while idle', async () => {
  const app = await renderApp({now: '2027-01-11T18:01'});
  const initialProps = getPropsOfButtons();

  await app.advanceBy(10 * 60_000);

  getPropsOfButtons().forEach((props, index) =>
    expect(props).toBe(initialProps[index]),
  );
});

describe('a render error', () => {
  const error = new Error('The picker failed to render.');

  let errorLog;

  async function crashPicker() {
    // React logs every error that a boundary catches.
    errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = createTestPhone();
    phone.timePicker.View = () => {
      throw error;
    };
    const app = installApp(phone);
    await app.launch();
    await app.press('Tonight, 22:30');
    await app.press(/^Pause for a while/);
    return app;
  }

  afterEach(() => errorLog.mockRestore());

  it('is reported', async () => {
    const app = await crashPicker();

    expect(app.phone.crashReporter.errors).toEqual([error]);
  });

  it('shows a screen that leads back to Home', async () => {
    const app = await crashPicker();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await app.press('Try again');

    expect(
      screen.getByRole('button', {name: 'Tonight, 22:30'}),
    ).toBeOnTheScreen();
  });
});
