import { button, newAccount, publishListing, shown, signInAt } from './account-page.ts';
import { expect, test } from './support/test.ts';
import { CUTS, manage, ownListings } from './trouble-page.ts';

const unreachable = (page) => page.getByText('The server cannot be reached');

for (const [part, cut] of Object.entries(CUTS)) {
  test(`the alerts toggle can be retried after its ${part} is cut`, async ({ page, request }) => {
    const account = await newAccount(request);
    await signInAt(page, '/profile', account);
    const alerts = page.getByRole('switch');
    const wanted = !(await alerts.isChecked());
    await cut(page, 'PATCH', /^\/me$/);
    await alerts.click();
    await expect(unreachable(page)).toBeVisible();
    await expect(alerts).toBeEnabled();
    await expect(alerts).toBeChecked({ checked: !wanted });
    await alerts.click();
    await expect
      .poll(async () => (await account.call('GET', '/me')).notifySavedSearches)
      .toBe(wanted);
    await expect(alerts).toBeChecked({ checked: wanted });
  });

  for (const [move, state] of [
    ['Pause', 'Paused'],
    ['Resume', 'Active'],
  ]) {
    test(`${move} can be retried after its ${part} is cut`, async ({ page, request }) => {
      const account = await newAccount(request);
      const { id } = await publishListing(account);
      if (move === 'Resume') await account.call('POST', `/listings/${id}/pause`);
      await signInAt(page, '/my-listings', account);
      await cut(page, 'POST', /\/(pause|resume)$/);
      await manage(page, move);
      await expect(unreachable(page)).toBeVisible();
      await manage(page, move);
      await expect(shown(page, state)).toBeVisible();
      const { publicationEvents } = await account.call('GET', `/listings/${id}`);
      expect(publicationEvents).toHaveLength(move === 'Pause' ? 2 : 3);
    });
  }

  test(`deleting a listing can be retried after its ${part} is cut`, async ({ page, request }) => {
    const account = await newAccount(request);
    await publishListing(account);
    await signInAt(page, '/my-listings', account);
    await cut(page, 'DELETE', /^\/listings\/\d+$/);
    await manage(page, 'Delete');
    await expect(shown(page, 'Delete this listing?')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(unreachable(page)).toBeVisible();
    await expect(button(page, 'Delete')).toHaveCount(0);
    await manage(page, 'Delete');
    await expect(shown(page, 'Delete this listing?')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(shown(page, 'No listings yet')).toBeVisible();
    expect(await ownListings(account)).toEqual([]);
  });
}
