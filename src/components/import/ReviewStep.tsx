import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, Row, ScrollPage, useLayout } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useCommitImport, usePreviewImport, type ImportUpload } from '@/hooks/useImport';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImportOptions, ImportPreview } from '@/services/api/generated';

import { ColumnsCard } from './ColumnsCard';
import { CommitBar } from './CommitBar';
import { FileCard } from './FileCard';
import { getPreviewStatus } from './getPreviewStatus';
import { PreviewRowsCard } from './PreviewRowsCard';
import { QuestionCard } from './QuestionCard';
import { RequestErrorBanner } from './RequestErrorBanner';
import { RowErrorsCard } from './RowErrorsCard';
import { StepIndicator } from './StepIndicator';
import { SummaryCard } from './SummaryCard';
import type { ImportHeader } from './ImportHeader';

interface ReviewStepProps {
  header: ImportHeader;
  upload: ImportUpload;
  onPreviewChange: (preview: ImportPreview) => void;
  onStartOver: () => void;
}

export function ReviewStep({ header, upload, onPreviewChange, onStartOver }: ReviewStepProps) {
  const { t } = useTranslation();
  const { isExpanded, hasLargeText } = useLayout();
  const { haptics } = useDeviceServices();
  const isOnline = useIsOnline();
  const previewMutation = usePreviewImport(upload);
  const commitMutation = useCommitImport(upload);
  const [skipsInvalidRows, setSkipsInvalidRows] = useState(false);
  const { preview } = upload;
  const status = getPreviewStatus(preview, skipsInvalidRows);
  const isBusy = previewMutation.isPending || commitMutation.isPending;
  const isLocked = isBusy || !isOnline;

  function changeOptions(options: ImportOptions) {
    commitMutation.reset();
    previewMutation.mutate(options, {
      onSuccess(nextPreview) {
        // Other options can make other rows invalid, which the user has not agreed to skip.
        setSkipsInvalidRows(false);
        onPreviewChange(nextPreview);
      },
    });
  }

  function commitUpload() {
    previewMutation.reset();
    commitMutation.mutate(skipsInvalidRows, {
      onSuccess(committedPreview) {
        haptics.notifySuccess();
        onPreviewChange(committedPreview);
      },
      onError: () => haptics.notifyError(),
    });
  }

  const fileCard = (
    <FileCard
      preview={preview}
      disabled={isLocked}
      onOptionsChange={changeOptions}
      onChangeFile={onStartOver}
    />
  );
  const columnsCard = (
    <ColumnsCard
      kind={preview.kind}
      columns={preview.columns}
      disabled={isLocked}
      onChange={(columns) => changeOptions({ columns })}
    />
  );
  const decisions = (
    <>
      {preview.blockers.map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.key}
          question={question}
          disabled={isLocked}
          onAnswer={(answer) => changeOptions({ answers: { [question.key]: answer } })}
        />
      ))}
      {status !== 'question' && status !== 'blocked' && (
        <>
          <SummaryCard summary={preview.summary} />
          {status === 'noChanges' && preview.errors.length === 0 && (
            <Banner tone="success" message={t('imports.summary.upToDate')} />
          )}
          {preview.errors.length > 0 && (
            <RowErrorsCard
              preview={preview}
              skipsInvalidRows={skipsInvalidRows}
              disabled={isBusy}
              onSkipChange={setSkipsInvalidRows}
            />
          )}
        </>
      )}
    </>
  );
  const rowsCard = preview.rows.length > 0 && <PreviewRowsCard preview={preview} />;

  return (
    <ScrollPage
      {...header}
      footer={
        <>
          {previewMutation.isError && (
            <RequestErrorBanner
              error={previewMutation.error}
              onRetry={() => changeOptions(previewMutation.variables)}
              onStartOver={onStartOver}
            />
          )}
          {commitMutation.isError && (
            <RequestErrorBanner
              error={commitMutation.error}
              onRetry={commitUpload}
              onStartOver={onStartOver}
            />
          )}
          <CommitBar
            kind={preview.kind}
            summary={preview.summary}
            previewStatus={status}
            isRefreshing={previewMutation.isPending}
            isCommitting={commitMutation.isPending}
            onCommit={commitUpload}
          />
        </>
      }
    >
      <StepIndicator currentStep="review" />
      {isExpanded && !hasLargeText ? (
        <Row gap="lg" align="flex-start">
          <Column flex={2}>
            {fileCard}
            {columnsCard}
          </Column>
          <Column flex={3}>
            {decisions}
            {rowsCard}
          </Column>
        </Row>
      ) : (
        <>
          {fileCard}
          {decisions}
          {columnsCard}
          {rowsCard}
        </>
      )}
    </ScrollPage>
  );
}
