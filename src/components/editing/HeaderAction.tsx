import { Button, IconButton, type IconName, useLayout } from '@/components/ui';

interface HeaderActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'header' | 'headerTonal';
}

/** A header button that shows its label only where the header has room for it. */
export function HeaderAction({ variant = 'header', ...props }: HeaderActionProps) {
  const { isExpanded } = useLayout();
  return isExpanded ? (
    <Button variant={variant} {...props} />
  ) : (
    <IconButton variant={variant} {...props} />
  );
}
