import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { MethodSteps } from '@/components/onboarding/MethodSteps';
import { ShadowingExample } from '@/components/onboarding/ShadowingExample';
import { FeedbackSwitch } from '@/components/settings/FeedbackSwitch';
import { Button, Card, Screen, ScreenFooter, Typography, Wordmark } from '@/components/ui';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSettings } from '@/hooks/useSettings';
import tw from '@/lib/tw';

export default function OnboardingScreen() {
  const { updateSettings } = useSettings();
  const isCompact = useIsCompact();
  const scrollViewRef = useRef<ScrollView>(null);
  const cardHeightRef = useRef(Infinity);

  /** The card grows when it shows a note, which could otherwise be below the visible area. */
  function handleCardLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > cardHeightRef.current) scrollViewRef.current?.scrollToEnd();
    cardHeightRef.current = layout.height;
  }

  return (
    <Screen tint="heroStart" tintOpacity={isCompact ? 0.55 : 0.8}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={tw`grow justify-between gap-4 px-5 pt-2.5`}
      >
        <Wordmark />
        {!isCompact && <ShadowingExample />}
        <Typography
          role="heading"
          variant={isCompact ? 'title' : 'hero'}
          maxFontSizeMultiplier={1.5}
        >
          Hear it. Say it.{'\n'}Stop freezing.
        </Typography>
        <MethodSteps />
        <Card onLayout={handleCardLayout} style={tw.style('py-3', !isCompact && 'mt-8')}>
          <FeedbackSwitch isOnboarding />
        </Card>
      </ScrollView>
      <ScreenFooter>
        <Button label="Get started" onPress={() => updateSettings({ onboarded: true })} />
      </ScreenFooter>
    </Screen>
  );
}
