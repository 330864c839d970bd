import type { ReactNode } from 'react';

import { highlightMatches } from '@/domain/search/highlight-matches';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import type { TextVariant } from '@/ui/tokens';

type HighlightedTextProps = { text: string; words: string[]; variant: TextVariant };

/** Goes inside a `Text` of the same variant. */
export function HighlightedText({ text, words, variant }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const matchStyle = { backgroundColor: colors.primaryContainer, borderRadius: 4 };
  return highlightMatches(text, words).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} variant={variant} color="onPrimaryContainer" style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
