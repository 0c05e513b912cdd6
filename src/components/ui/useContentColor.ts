import { useAppTheme, type Tone } from '../../theme';

/** The colours that text and icons may have. */
export type ContentColor = 'text' | 'secondary' | 'faint' | 'onTone' | Tone;

export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useAppTheme();
  switch (color) {
    case 'text':
    case 'secondary':
    case 'faint':
    case 'onTone':
      return colors[color];
    default:
      return tones[color].text;
  }
}
