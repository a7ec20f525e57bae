import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { MAX_FONT_SCALE } from '@/constants/layout';

const VARIANT_CLASSES = {
  title: 'font-inter-bold text-3xl tracking-[-0.5px] text-content',
  subtitle: 'font-inter-bold text-2xl tracking-[-0.4px] text-content',
  heading: 'font-inter-bold text-xl tracking-[-0.2px] text-content',
  amount: 'font-inter-bold text-lg text-content',
  strong: 'font-inter-semibold text-base text-content',
  body: 'font-inter text-base text-content',
  label: 'font-inter-semibold text-sm text-muted',
  caption: 'font-inter text-sm text-muted',
};

const TONE_CLASSES = {
  content: 'text-content',
  muted: 'text-muted',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-accent': 'text-on-accent',
};

export type Tone = keyof typeof TONE_CLASSES;

const TABULAR_GLYPHS: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge(VARIANT_CLASSES[variant], tone && TONE_CLASSES[tone], className)}
      style={[variant === 'amount' && TABULAR_GLYPHS, style]}
      {...props}
    />
  );
}
