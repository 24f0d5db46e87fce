import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureState, goBack, Page, useUnsavedChangesGuard } from '@/components/ui';
import type { ImportUpload } from '@/hooks/useImport';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { ImportKind } from '@/services/api/generated';

import { FileStep } from './FileStep';
import type { ImportHeader } from './ImportHeader';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

export function ImportPage() {
  const { t } = useTranslation();
  const header = {
    title: t('imports.title'),
    subtitle: t('imports.subtitle'),
    onBack: () => goBack('/catalog'),
  };
  return <ImportSteps header={header} expectedKind="products" />;
}

export function PriceListImportPage() {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  const header = {
    title: t('imports.priceList.title'),
    subtitle: t('imports.priceList.subtitle'),
    onBack: () => goBack('/vendors'),
  };
  return <ImportSteps header={header} expectedKind="price_list" vendorId={vendorId} />;
}

interface ImportStepsProps {
  header: ImportHeader;
  /** The kind that belongs to the section in which the page is open. */
  expectedKind: ImportKind;
  vendorId?: string;
}

function ImportSteps({ header, expectedKind, vendorId }: ImportStepsProps) {
  const isAllowed = useIsAllowed('createImport');
  const [upload, setUpload] = useState<ImportUpload>();
  const { discardDialog } = useUnsavedChangesGuard(upload?.preview.isCommitted === false);
  const startOver = () => setUpload(undefined);

  if (!isAllowed) {
    return (
      <Page {...header}>
        <FailureState failure="forbidden" />
      </Page>
    );
  }
  if (!upload) {
    return (
      <FileStep
        header={header}
        expectedKind={expectedKind}
        initialVendorId={vendorId}
        onUploaded={setUpload}
      />
    );
  }
  if (upload.preview.isCommitted) {
    return <ResultStep header={header} preview={upload.preview} onStartOver={startOver} />;
  }
  return (
    <>
      <ReviewStep
        header={header}
        upload={upload}
        onPreviewChange={(preview) => setUpload({ ...upload, preview })}
        onStartOver={startOver}
      />
      {discardDialog}
    </>
  );
}
