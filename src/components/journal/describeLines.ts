import Big from 'big.js';
import { t } from 'i18next';

import type { AccountCodes, JournalLine } from '@/services/api/generated';
import { zAccountCodes } from '@/services/api/generated/zod.gen';

export interface LineDescription {
  side: 'debit' | 'credit';
  amount: string;
  code: string;
  /** Empty for a code that the organization no longer uses. */
  accountName: string;
}

export function describeLines(
  lines: JournalLine[],
  accountCodes: AccountCodes | undefined,
): LineDescription[] {
  return lines.map((line, index) => {
    const side = getSide(line, index);
    const accountName = zAccountCodes
      .keyof()
      .options.filter((account) => accountCodes?.[account] === line.account)
      .map((account) => t(`accounting.accounts.${account}`))
      .join(' / ');
    return { side, amount: line[side], code: line.account, accountName };
  });
}

function getSide({ debit, credit }: JournalLine, index: number) {
  // Stock without cost posts zero on both sides. Lines come in pairs, debit first.
  const isCredit = Big(debit).eq(credit) ? index % 2 === 1 : Big(credit).gt(debit);
  return isCredit ? 'credit' : 'debit';
}
