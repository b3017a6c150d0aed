import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Button, Dialog } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useHistoryDeletion } from '@/hooks/useHistoryDeletion';
import tw from '@/lib/tw';

const CONFIRMATION_TEXT = 'DELETE';

interface ClearHistoryDialogProps {
  onClose: () => void;
}

/** Has no icon and one row of buttons, so that it fits above the keyboard on a small phone. */
export function ClearHistoryDialog({ onClose }: ClearHistoryDialogProps) {
  const { isDeleting, deleteAllSessions } = useHistoryDeletion();
  const [typedText, setTypedText] = useState('');
  const inputRef = useRef<TextInput>(null);
  const prompt = `Type ${CONFIRMATION_TEXT} to confirm`;

  return (
    <Dialog
      title="Clear all history?"
      message={`Every session, score and your streak will be gone for good. Your settings stay. ${prompt}.`}
      onDismiss={() => !isDeleting && onClose()}
      // On Android, `autoFocus` runs before the dialog has window focus and opens no keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={prompt}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        selectionColor={colors.primary}
        readOnly={isDeleting}
        value={typedText}
        onChangeText={setTypedText}
        style={tw`min-h-12 rounded-xl border border-secondary bg-inset px-4 text-center font-label text-[16px] text-foreground`}
      />
      <View style={tw`flex-row gap-2.5`}>
        <Button
          label="Cancel"
          variant="outline"
          size="small"
          isDisabled={isDeleting}
          onPress={onClose}
          style={tw`flex-1`}
        />
        <Button
          label={isDeleting ? 'Clearing' : 'Clear'}
          variant="destructive"
          size="small"
          isDisabled={typedText !== CONFIRMATION_TEXT}
          isBusy={isDeleting}
          onPress={() => deleteAllSessions().then(onClose)}
          style={tw`flex-1`}
        />
      </View>
    </Dialog>
  );
}
