import {expectVisible, launchPreviewPage} from './harness';

it('rings the alarm in the framed phone when the clock moves to bedtime', async () => {
  const {panel, screen} = await launchPreviewPage('free');

  await panel.getByRole('button', {name: 'To bedtime'}).click();

  await expectVisible(screen.getByRole('button', {name: 'Get Into Bed'}));
});

it("keeps the user's data when the page reloads", async () => {
  const {page, screen} = await launchPreviewPage('no-bedtime');
  await screen.getByRole('button', {name: 'Set Bedtime'}).click();
  await screen.getByRole('button', {name: 'Save'}).click();
  await expectVisible(screen.getByRole('button', {name: 'Tonight, 22:30'}));

  await page.reload();

  await expectVisible(screen.getByRole('button', {name: 'Tonight, 22:30'}));
});

it("discards the user's data when the scenario restarts", async () => {
  const {panel, screen} = await launchPreviewPage('no-bedtime');
  await screen.getByRole('button', {name: 'Set Bedtime'}).click();
  await screen.getByRole('button', {name: 'Save'}).click();
  await expectVisible(screen.getByRole('button', {name: 'Tonight, 22:30'}));

  await panel.getByRole('button', {name: 'Restart'}).click();

  await expectVisible(screen.getByText('No bedtime set'));
});
