import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Typography } from './Typography';

interface DialogProps {
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Called on Android back and on the VoiceOver escape gesture. */
  onDismiss: () => void;
  onShow?: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** Opens when mounted and stays above the keyboard. */
export function Dialog({
  icon,
  iconColor = 'missed',
  title,
  message,
  onDismiss,
  onShow,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[tw`flex-1 bg-black/70`, { paddingTop: insets.top }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow items-center justify-center px-5 py-3`}
        >
          <View
            onAccessibilityEscape={onDismiss}
            style={tw`w-full max-w-[350px] gap-2.5 rounded-hero border border-border bg-card p-5`}
          >
            <View style={tw`mb-1.5 items-center gap-2`}>
              {icon && <IconDisc icon={icon} color={iconColor} diameter={64} />}
              <Typography role="heading" variant="heading" style={tw`text-center`}>
                {title}
              </Typography>
              <Typography variant="detail" color="secondary" style={tw`text-center`}>
                {message}
              </Typography>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
