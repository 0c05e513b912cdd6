import { useAppTheme, type AppTheme, type Tone } from '../../theme';

/** The colours that text and icons may have. */
export type ContentColor = 'text' | 'secondary' | 'faint' | 'onTone' | Tone;

export function getContentColor({ colors, tones }: AppTheme, color: ContentColor): string {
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

export function useContentColor(color: ContentColor): string {
  return getContentColor(useAppTheme(), color);
}
