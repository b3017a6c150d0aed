import { Button, Dialog } from '@/components/ui';
import type { Session } from '@/domain/session/session.types';
import { useHistoryDeletion } from '@/hooks/useHistoryDeletion';

interface DeleteSessionDialogProps {
  session: Session;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSessionDialog({ session, onClose, onDeleted }: DeleteSessionDialogProps) {
  const { isDeleting, deleteOneSession } = useHistoryDeletion();

  async function confirmDeletion(): Promise<void> {
    const hasSucceeded = await deleteOneSession(session.id);
    onClose();
    if (hasSucceeded) onDeleted?.();
  }

  return (
    <Dialog
      icon="trash-outline"
      title="Delete this session?"
      message={`Your attempts and scores from this session of “${session.scenarioTitle}” will be gone for good.`}
      onDismiss={onClose}
    >
      <Button
        label="Delete session"
        variant="destructive"
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Dialog>
  );
}
