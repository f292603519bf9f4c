import { type ComponentProps, createContext, type ReactNode, use } from 'react';

import { Text } from '@/components/ui/Text';
import { textSizes } from '@/constants/typography';

/** True in a report's pictures: they are for the doctor, whatever text size this device has. */
export const IsTextFixed = createContext(false);

const SIZES = { label: textSizes.xs, small: textSizes.sm, body: textSizes.base, strong: textSizes.base };

type Props = Omit<ComponentProps<typeof Text>, 'variant' | 'style'> & { variant?: keyof typeof SIZES };

/** The text of any chart that a report holds. */
export function ChartText({ variant = 'body', ...props }: Props): ReactNode {
  const { size, line } = SIZES[variant];
  // A phone scales any size unless told not to. A browser scales the theme's sizes, which are in rem.
  const fixed = use(IsTextFixed) && { allowFontScaling: false, style: { fontSize: size, lineHeight: line } };
  return <Text variant={variant} {...props} {...fixed} />;
}

export function ChartTitle({ children }: { children: string }): ReactNode {
  return (
    <ChartText variant="label" tone="muted" heading={2}>
      {children}
    </ChartText>
  );
}
