import {expectVisible, launchPhone} from './harness';

it('takes a free user from first launch through a night to History', async () => {
  const phone = await launchPhone({scenario: 'fresh-install'});
  const {page, getButton, getText, tap} = phone;

  await tap('Get started');
  await tap('Set Bedtime');
  await tap('Allow notifications');
  await tap('Allow');
  await tap('Allow camera');
  await tap('Allow');
  await expectVisible(getButton('Allow Screen Time'));
  await tap('Skip for now');
  await expectVisible(getButton('Tonight, 22:30'));

  await page.evaluate(() => window.simulator.killApp());
  await phone.advanceToAlarm();
  await phone.advanceToAlarm();
  await tap('Notification: Still up?');
  await expectVisible(getText(/^Repeat 1/));

  await tap('Get Into Bed');
  await expectVisible(getText('Bed check'));
  await phone.setPosture('lying');
  await phone.advanceSeconds(4);
  await expectVisible(getButton('Pause'));

  await phone.advanceSeconds(6 * 60);
  await tap('Bring the screen back');
  await tap('Back to Home');
  await tap('History');

  await expectVisible(getText('Thursday 14 Jan'));
  await expectVisible(getText(/22:30 → 22:35/));
  await expectVisible(getText('5 min late'));
  const ringTitles = await page.evaluate(() =>
    window.simulator.phone.notifier.deliveries
      .filter(({alert}) => alert !== 'notice')
      .map(({title}) => title),
  );
  expect(ringTitles).toEqual(["It's time for bed", 'Still up?']);
});
