import { useState } from 'react';
import { Button } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import { LinkedText } from './LinkedText';

const FOLDED_LINE_COUNT = 3;
/** Text past either threshold exceeds `FOLDED_LINE_COUNT` lines at any screen width. */
const FOLD_THRESHOLDS = { characterCount: 300, lineCount: 5 };

export function ItemDescription({ text }: { text: string }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFoldable =
    text.length > FOLD_THRESHOLDS.characterCount ||
    text.split('\n').length > FOLD_THRESHOLDS.lineCount;

  return (
    <>
      <LinkedText
        variant="small"
        color="secondary"
        numberOfLines={isFoldable && !isExpanded ? FOLDED_LINE_COUNT : undefined}
      >
        {text}
      </LinkedText>
      {isFoldable && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toggle: { alignSelf: 'flex-start', marginHorizontal: -spacing.md, marginVertical: -10 },
}));
