import { loadAppMeta } from '../../src/services/books/appMeta';
import { countLaunch, countMilestone } from '../../src/services/books/milestones';
import { fakeDevice } from '../support/fakeDevice';
import { emptyBooks } from '../support/testBooks';

async function usage() {
  const clock = { now: new Date('2027-01-06T09:00:00Z') };
  const { books } = await emptyBooks({ now: () => clock.now });
  const device = fakeDevice();
  let count = 0;
  /** Counts up to a milestone, and returns those at which the dialog was asked for. */
  async function countTo(last: number) {
    const askedAt: number[] = [];
    while (count < last) {
      const before = device.calls.reviewRequests;
      await countMilestone(books, device);
      count += 1;
      if (device.calls.reviewRequests > before) askedAt.push(count);
    }
    return askedAt;
  }
  const moveTo = (instant: string) => (clock.now = new Date(instant));
  return { books, device, countTo, moveTo };
}

test('the review is asked for at 10, 50 and 150 milestones, and never again', async () => {
  const { countTo, moveTo } = await usage();
  expect(await countTo(30)).toEqual([10]);
  moveTo('2028-01-01');
  expect(await countTo(100)).toEqual([50]);
  moveTo('2029-01-01');
  expect(await countTo(160)).toEqual([150]);
  moveTo('2030-01-01');
  expect(await countTo(320)).toEqual([]);
});

test('a milestone passed within 90 days of the last prompt waits until they are over', async () => {
  const { countTo, moveTo } = await usage();
  expect(await countTo(60)).toEqual([10]);
  moveTo('2027-04-06T08:59:59Z');
  expect(await countTo(61)).toEqual([]);
  moveTo('2027-04-06T09:00:00Z');
  expect(await countTo(70)).toEqual([62]);
});

test('an unavailable dialog is tried again at the next milestone, and starts no cooldown', async () => {
  const { books, device, countTo } = await usage();
  device.answers.reviewShows = false;
  expect(await countTo(11)).toEqual([10, 11]);
  expect((await loadAppMeta(books)).lastReviewPromptAt).toBeNull();
  device.answers.reviewShows = true;
  expect(await countTo(20)).toEqual([12]);
});

test('milestones that arrive while the dialog is open do not ask again', async () => {
  const { books, device, countTo } = await usage();
  await countTo(9);
  await Promise.all([1, 2, 3].map(() => countMilestone(books, device)));
  expect(device.calls.reviewRequests).toBe(1);
  expect((await loadAppMeta(books)).milestoneCount).toBe(12);
});

test('a dialog that fails is logged, and does not fail the save that it follows', async () => {
  const { books, device, countTo } = await usage();
  await countTo(9);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  device.review.request = () => Promise.reject(new Error('no activity'));
  await expect(countMilestone(books, device)).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

test('launches are counted apart from milestones, and are no change to back up', async () => {
  const { books } = await usage();
  await countLaunch(books);
  await countLaunch(books);
  expect(await loadAppMeta(books)).toMatchObject({
    launchCount: 2,
    milestoneCount: 0,
    changesSinceBackup: 0,
  });
});
