import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { MessageLink } from '../../domain/messageText';
import { toastShown } from '../store/slices/toast';
import { useAppDispatch } from './useStore';

export function useOpenLink() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (link: MessageLink) => {
    if (link.kind === 'itemKey') {
      navigation.navigate('ItemLink', { itemKey: link.itemKey });
    } else {
      Linking.openURL(link.url).catch(() =>
        dispatch(toastShown({ message: 'That link could not be opened.' })),
      );
    }
  };
}
