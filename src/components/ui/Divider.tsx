import { Divider as PaperDivider, type DividerProps } from 'react-native-paper';
import { usePaperTheme } from '../../theme';

export function Divider({ style }: Pick<DividerProps, 'style'>) {
  return <PaperDivider theme={usePaperTheme()} style={style} />;
}
