import { createCode, enterCode, giveName, twoFriends } from './support/friends.mjs';
import { MONDAY } from './support/phone.mjs';
import { expect, test } from './support/test.mjs';

const NOBODY = 'Invite a friend to share first breaks';

test('with Friends off, a full day’s use makes no network request', async ({
  context,
  newPhone,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const phone = await (await newPhone()).onboard();
  await phone.finishBreak();
  await giveName(phone, 'José');
  await phone.openTab('Settings');
  await expect(phone.control('textbox', 'First name')).toHaveValue('José');
  await phone.advanceTo(`${MONDAY}T16:56`);
  await phone.tapLatest();
  await phone.advanceTo('2027-01-12T08:00');
  await phone.backgroundRefresh();
  expect([...origins]).toEqual([process.env.PREVIEW_URL]);
});

test('a code can be shared, and is refused on the phone that made it', async ({ newPhone }) => {
  const phone = await (await newPhone({ expectedError: /status of 409/ })).onboard();
  await giveName(phone, '美咲');
  const code = await createCode(phone);
  await phone.press('Create code');
  await phone.sees(/Expires Tuesday 12 Jan, 08:0\d/);
  await phone.press('Share');
  const message = await phone.text(new RegExp(`code: ${code}$`)).textContent();
  await phone.press('Close');
  await phone.press('Back');
  await enterCode(phone, message);
  await phone.sees('That is your own code. Send it to a friend.');
});

test('a swipe asks first, then removes the link on both phones', async ({ newPhone }) => {
  const { ana, ben } = await twoFriends(newPhone);
  const { y } = await ben.text('Ana').boundingBox();
  await ben.page.mouse.move(280, y + 8);
  await ben.page.mouse.down();
  await ben.page.mouse.move(100, y + 8, { steps: 12 });
  await ben.page.mouse.up();
  await ben.sees('Remove Ana?');
  await ben.press('Remove');
  await ben.sees(NOBODY);
  await ana.sees(NOBODY);
});

test('Friends off asks first, then leaves the other phone’s list', async ({ newPhone }) => {
  const { ana, ben } = await twoFriends(newPhone);
  await ana.openTab('Settings');
  await ana.control('textbox', 'First name').fill(' <b>Ana</b> ');
  await ana.press(/^Friends/, 'switch');
  await ben.sees('<b>Ana</b>');
  await ana.press('Turn off');
  await ben.sees(NOBODY);
  await ana.sees('Off until you create or enter a code');
});

test('a build with no server address says that Friends is unavailable', async ({ newPhone }) => {
  const phone = await (await newPhone({ friends: '' })).onboard();
  await phone.openTab('Friends');
  await phone.sees('Friends is unavailable in this build of Legroom.');
});
