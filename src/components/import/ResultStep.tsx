import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, FormPage, IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { ImportPreview } from '@/services/api/generated';

import { StepIndicator } from './StepIndicator';
import { SummaryCard } from './SummaryCard';
import type { ImportHeader } from './ImportHeader';

interface ResultStepProps {
  header: ImportHeader;
  preview: ImportPreview;
  onStartOver: () => void;
}

export function ResultStep({ header, preview, onStartOver }: ResultStepProps) {
  const { t } = useTranslation();
  const hasInventory = useIsGranted('inventory');
  const { locations, selectLocation } = useSelectedLocation();
  const { kind, fileName, locationId, vendorId, summary } = preview;
  const location = locations.find(({ id }) => id === locationId);

  const productScreen = hasInventory ? 'inventory' : 'catalog';
  const resultScreen = kind === 'price_list' ? 'vendors' : productScreen;

  function openResultScreen() {
    if (resultScreen === 'inventory') selectLocation(locationId);
    // This tab keeps its stack, and should reopen on its list.
    header.onBack();
    router.navigate({ pathname: `/${resultScreen}`, params: vendorId ? { vendorId } : {} });
  }

  return (
    <FormPage
      {...header}
      footer={
        <>
          <Button label={t(`imports.result.view.${resultScreen}`)} onPress={openResultScreen} />
          <Button
            variant="secondary"
            label={t('imports.result.importAnother')}
            onPress={onStartOver}
          />
        </>
      }
    >
      <StepIndicator currentStep="result" />
      <Column align="center" style={styles.outcome}>
        <IconTile icon="checkmark" size={88} isRound />
        <Column gap="sm">
          <Text variant="heading" role="heading" align="center">
            {t('imports.result.title')}
          </Text>
          <Text color="secondary" align="center">
            {location && summary.totalQuantity > 0
              ? t('imports.result.stock', {
                  count: summary.totalQuantity,
                  fileName,
                  location: location.name,
                })
              : t(`imports.result.${kind}`, { fileName })}
          </Text>
        </Column>
      </Column>
      <SummaryCard summary={summary} />
      {summary.invalidRowCount > 0 && (
        <Banner
          tone="warning"
          message={t('imports.result.skipped', { count: summary.invalidRowCount })}
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({ outcome: { paddingVertical: spacing.xl } });
