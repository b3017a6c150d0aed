import { Button, Dialog } from '@/components/ui';

interface ExitDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ExitDialog({ onConfirm, onCancel }: ExitDialogProps) {
  return (
    <Dialog
      icon="exit-outline"
      iconColor="weak"
      title="End this session?"
      message="The lines you practised stay in History, and the session is marked as abandoned."
      onDismiss={onCancel}
    >
      <Button label="Keep practising" onPress={onCancel} />
      <Button label="End session" variant="outline" onPress={onConfirm} />
    </Dialog>
  );
}
