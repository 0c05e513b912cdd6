// Paper's Babel plugin rewrites imports only. A direct re-export would bundle all of Paper.
import { Divider } from 'react-native-paper';

export { Divider };
