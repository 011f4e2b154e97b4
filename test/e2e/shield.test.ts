import {expectVisible, launchPhone} from './harness';

/** The bedtime is 22:30 and the lock lasts 60 minutes. The app is dead throughout. */
async function openSocialApp(minutesAfterBedtime) {
  const phone = await launchPhone({scenario: 'premium-short-lock'});
  await expectVisible(phone.getButton(/^Apps will lock/));
  await phone.page.evaluate(() => window.simulator.killApp());
  await phone.advanceToAlarm();
  await phone.advanceSeconds(minutesAfterBedtime * 60);
  await phone.tap('Social');
  return phone;
}

it('shields a locked app 10 minutes after bedtime', async () => {
  const phone = await openSocialApp(10);

  await expectVisible(phone.getText('Bedtime — locked until 23:30'));
});

it('opens a locked app 61 minutes after bedtime', async () => {
  const phone = await openSocialApp(61);

  await expectVisible(phone.page.getByRole('region', {name: 'Social feed'}));
});
