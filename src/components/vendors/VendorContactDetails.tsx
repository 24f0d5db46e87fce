import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, type IconName, showToast, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import type { Vendor } from '@/services/api/generated';

/** Keeps the digits before any extension, since a dialer would append the extension to the number. */
function getPhoneUrl(phone: string) {
  const number = /\+?[\d(][\d\s().\-/]*/.exec(phone)?.[0].replace(/[^\d+]/g, '');
  return number ? `tel:${number}` : undefined;
}

const getMailUrl = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

export function VendorContactDetails({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation();
  const { phone, email, accountNumber, notes } = vendor;

  if (!phone && !email && !accountNumber && !notes) return null;
  return (
    <View>
      <DetailLine
        icon="call-outline"
        label={t('vendors.fields.phone')}
        value={phone}
        url={getPhoneUrl(phone)}
      />
      <DetailLine
        icon="mail-outline"
        label={t('vendors.fields.email')}
        value={email}
        url={getMailUrl(email)}
      />
      <DetailLine
        icon="card-outline"
        label={t('vendors.fields.accountNumber')}
        value={accountNumber}
      />
      <DetailLine icon="document-text-outline" label={t('vendors.fields.notes')} value={notes} />
    </View>
  );
}

interface DetailLineProps {
  icon: IconName;
  label: string;
  value: string;
  url?: string;
}

function DetailLine({ icon, label, value, url }: DetailLineProps) {
  const { t } = useTranslation();
  const device = useDeviceServices();

  if (!value) return null;
  const content = (
    <>
      <Icon name={icon} size={20} color="secondary" />
      <Column gap="none" flex={1}>
        <Text variant="secondary">{label}</Text>
        <Text color={url ? 'section' : 'text'} selectable={!url}>
          {value}
        </Text>
      </Column>
    </>
  );
  if (!url) return <View style={styles.line}>{content}</View>;

  const openUrl = () =>
    device
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', message: t('vendors.detail.linkFailed') }));
  return (
    <Touchable role="link" onPress={() => void openUrl()} style={styles.line}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
