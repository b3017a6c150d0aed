import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';
import tw from '@/lib/tw';

const VARIANT_CLASSES = {
  hero: 'font-display text-[36px] leading-[42px]',
  title: 'font-display text-[26px] leading-[34px]',
  headline: 'font-display text-[24px] leading-[31px]',
  heading: 'font-display text-[20px] leading-[27px]',
  subheading: 'font-heading text-[17px] leading-[23px]',
  phrase: 'font-heading text-[16px] leading-[23px]',
  body: 'font-body text-[16px] leading-[22px]',
  button: 'font-label text-[16px] leading-[22px]',
  label: 'font-label text-[14px] leading-[20px]',
  detail: 'font-body text-[14px] leading-[20px]',
  note: 'font-body text-[13px] leading-[18px]',
  segment: 'font-label text-[13px] leading-[20px]',
  caption: 'font-body text-[12px] leading-[17px]',
  tag: 'font-label text-[12px] leading-[17px]',
  overline: 'font-label text-[12px] leading-[17px] uppercase tracking-[0.8px]',
};

export interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  /** Makes VoiceOver read the text with a French voice. */
  isFrench?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  isFrench = false,
  style,
  ...textProps
}: TypographyProps) {
  return (
    <Text
      accessibilityLanguage={isFrench ? 'fr-FR' : undefined}
      maxFontSizeMultiplier={2}
      style={[tw.style(VARIANT_CLASSES[variant]), { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
