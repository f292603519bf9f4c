import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  body: 'text-base',
  strong: 'text-base font-bold',
  small: 'text-sm',
  tiny: 'text-xs',
  label: 'text-xs font-bold uppercase tracking-wider',
  tab: 'text-xs font-bold',
  button: 'text-sm font-bold uppercase tracking-wider',
  title: 'text-lg font-bold',
  figure: 'text-xl font-extrabold',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  secondary: 'text-secondary',
  low: 'text-low',
  inRange: 'text-inRange',
  high: 'text-high',
  page: 'text-page',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

/** A label is in capitals, but a unit in brackets must stay as it is: "MG/DL" is not a unit. */
function withUnitsInOwnCase(label: string): ReactNode {
  return label.split(/([(（].*?[)）])/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} className="normal-case">
        {part}
      </NativeText>
    ),
  );
}

export function Text({
  variant = 'body',
  tone = 'ink',
  heading,
  className = '',
  children,
  ...props
}: Props): ReactNode {
  const headingProps = heading ? ({ role: 'heading', 'aria-level': heading } as const) : undefined;
  // In a browser, one long word such as an e-mail address would otherwise push a stretching text out of its row.
  const fit = className.includes('flex-1') ? 'min-w-0' : '';
  return (
    <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${fit} ${className}`} {...headingProps} {...props}>
      {(variant === 'label' || variant === 'button') && typeof children === 'string'
        ? withUnitsInOwnCase(children)
        : children}
    </NativeText>
  );
}
