import type { TransferHeader } from '@/services/api/generated';

export function sumQuantities(lines: { quantity: number }[]): number {
  return lines.reduce((sum, { quantity }) => sum + quantity, 0);
}

/** The units that were sent and did not arrive. It is 0 until the delivery is confirmed. */
export function countLostUnits({ totalSent, totalReceived = totalSent }: TransferHeader): number {
  return totalSent - totalReceived;
}
