import { useState } from 'react';

import { FailureState, Page, useUnsavedChangesGuard } from '@/components/ui';
import type { ImportUpload } from '@/hooks/useImport';
import { useIsAllowed } from '@/hooks/useIsAllowed';

import { FileStep } from './FileStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { useImportHeader } from './useImportHeader';

export function ImportPage() {
  const header = useImportHeader();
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
  if (!upload) return <FileStep onUploaded={setUpload} />;
  if (upload.preview.isCommitted) {
    return <ResultStep preview={upload.preview} onStartOver={startOver} />;
  }
  return (
    <>
      <ReviewStep
        upload={upload}
        onPreviewChange={(preview) => setUpload({ ...upload, preview })}
        onStartOver={startOver}
      />
      {discardDialog}
    </>
  );
}
