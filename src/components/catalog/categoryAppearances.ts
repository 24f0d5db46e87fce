import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { CategoryIcon } from '@/services/api/generated';

export const categoryAppearances: Record<CategoryIcon, { icon: IconName; tone: Tone }> = {
  general: { icon: 'cube-outline', tone: 'green' },
  gloves: { icon: 'hand-left-outline', tone: 'blue' },
  protection: { icon: 'shield-checkmark-outline', tone: 'indigo' },
  medication: { icon: 'medkit-outline', tone: 'purple' },
  liquids: { icon: 'water-outline', tone: 'blue' },
  instruments: { icon: 'cut-outline', tone: 'indigo' },
  restorative: { icon: 'color-palette-outline', tone: 'indigo' },
  hygiene: { icon: 'sparkles-outline', tone: 'green' },
  disposables: { icon: 'layers-outline', tone: 'amber' },
  sterilization: { icon: 'thermometer-outline', tone: 'amber' },
  imaging: { icon: 'scan-outline', tone: 'indigo' },
  laboratory: { icon: 'flask-outline', tone: 'purple' },
  cleaning: { icon: 'brush-outline', tone: 'green' },
  office: { icon: 'print-outline', tone: 'gray' },
};
