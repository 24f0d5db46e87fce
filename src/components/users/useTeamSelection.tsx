import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, useDiscardTexts } from '@/components/ui/ConfirmDialog';

export type TeamSelection = ReturnType<typeof useTeamSelection>;

function selectId(selectedId: string | undefined) {
  Keyboard.dismiss();
  router.setParams({ selectedId });
}

/**
 * The member or invitation whose detail is open, kept in the route's `selectedId` param. A member
 * with unsaved changes stays open, however the param changes, until `discardDialog` is answered.
 */
export function useTeamSelection() {
  const discardTexts = useDiscardTexts();
  const { selectedId: requestedId } = useLocalSearchParams<{ selectedId?: string }>();
  const [editedId, setEditedId] = useState<string>();

  return {
    selectedId: editedId ?? requestedId,
    selectId,
    setEditedId,
    closeDetail: () => selectId(undefined),
    discardAndClose() {
      setEditedId(undefined);
      selectId(undefined);
    },
    discardDialog: editedId !== undefined && editedId !== requestedId && (
      <ConfirmDialog
        {...discardTexts}
        isDestructive
        onConfirm={() => setEditedId(undefined)}
        onCancel={() => selectId(editedId)}
      />
    ),
  };
}
