import { buildMessageRows, mergeMessages } from '@/lib/chatMessages';

const toMessages = (sequences: number[]) => sequences.map((sequence) => ({ sequence }));

function buildRows(...lines: [senderId: string, createdAt: string][]) {
  const messages = lines.map(([senderId, createdAt]) => ({ senderId, createdAt, requestId: createdAt, text: 'Hi' }));
  return buildMessageRows(messages, 'ana', 'Europe/Madrid').reverse();
}

it.each([
  [
    [1, 2],
    [2, 3],
    [1, 2, 3],
  ],
  [
    [3, 4],
    [1, 2],
    [1, 2, 3, 4],
  ],
  [
    [1, 2],
    [5, 6],
    [5, 6],
  ],
  [[], [], []],
])('merges %j and %j into %j', (first, second, expected) => {
  expect(mergeMessages(toMessages(first), toMessages(second))).toEqual(toMessages(expected));
});

it('ends a group when the sender changes or 5 minutes pass', () => {
  const rows = buildRows(
    ['ana', '2027-03-01T09:00:00Z'],
    ['ana', '2027-03-01T09:04:00Z'],
    ['ana', '2027-03-01T09:09:00Z'],
    ['diego', '2027-03-01T09:10:00Z'],
  );

  expect(rows.map(({ isLastOfGroup }) => isLastOfGroup)).toEqual([false, true, true, true]);
});

it('starts a day at midnight in the phone’s time zone', () => {
  const rows = buildRows(
    ['ana', '2027-03-01T22:59:00Z'],
    ['ana', '2027-03-01T23:01:00Z'],
    ['ana', '2027-03-02T00:01:00Z'],
  );

  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, true, false]);
});
