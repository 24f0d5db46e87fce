import { ACCOUNT_CODES } from '@dev/fake-api/journalBuilders';

import { describeLines } from './describeLines';

const buildDebit = (account: string) => ({ account, debit: '1.00', credit: '0.00' });

it('names both accounts that share a code', () => {
  const [line] = describeLines([buildDebit('5000')], { ...ACCOUNT_CODES, shrinkage: '5000' });

  expect(line?.accountName).toBe('Cost of goods sold / Shrinkage');
});

it('leaves a former code without a name', () => {
  const [line] = describeLines([buildDebit('4999')], ACCOUNT_CODES);

  expect(line).toEqual({ side: 'debit', amount: '1.00', code: '4999', accountName: '' });
});

it('shows a zero entry as a debit and a credit', () => {
  const lines = ['5000', '1400'].map((account) => ({ account, debit: '0.00', credit: '0.00' }));

  expect(describeLines(lines, ACCOUNT_CODES).map((line) => line.side)).toEqual(['debit', 'credit']);
});
