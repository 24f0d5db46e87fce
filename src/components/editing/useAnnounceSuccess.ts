import { showToast } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';

/** Returns a function that confirms a write with haptics and a toast. */
export function useAnnounceSuccess() {
  const { haptics } = useDeviceServices();
  return (message: string) => {
    haptics.notifySuccess();
    showToast({ message });
  };
}
